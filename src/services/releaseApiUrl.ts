export function parseReleaseApiUrl(value: unknown): string {
  if (typeof value !== 'string' || !value.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
