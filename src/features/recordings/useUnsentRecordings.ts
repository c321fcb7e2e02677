export function useUnsentRecordings(): { recordingCount: number; eraseRecordings: () => Promise<void> } {
  return { recordingCount: 0, eraseRecordings: () => Promise.resolve() };
}
