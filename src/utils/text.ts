export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Removes accents and case, for searching and sorting. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
