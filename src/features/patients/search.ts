import { extractDigits, normalizeText, splitWords } from '@/utils/text';

import type { Patient } from './queries';

type SearchEntry = { patient: Patient; name: string; numbers: string };

/** Normalizes each patient once and sorts by name, so that a keystroke only compares strings. */
export function buildSearchIndex(patients: Patient[]): SearchEntry[] {
  return patients
    .map((patient) => ({
      patient,
      name: normalizeText(patient.name),
      numbers: `${patient.phone} ${patient.guardian_phone} ${patient.cpf}`,
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

/** Text with a letter matches names by each of its words. Any other text matches phones and CPFs by its digits. */
export function searchPatients(index: SearchEntry[], searchText: string): Patient[] {
  const text = normalizeText(searchText);
  const words = splitWords(text);
  const digits = extractDigits(text);
  const entries = /^[\d\s().+-]*$/.test(text)
    ? index.filter(({ numbers }) => numbers.includes(digits))
    : index.filter(({ name }) => words.every((word) => name.includes(word)));
  return entries.map(({ patient }) => patient);
}
