export const NOTE_FIELD_NAMES = ['complaint', 'content', 'observations', 'plan'] as const;
/** The server's limit for each field of a note, and for a formulation. */
export const MAX_TEXT_LENGTH = 100_000;

export type NoteFieldName = (typeof NOTE_FIELD_NAMES)[number];
export type NoteTexts = Record<NoteFieldName, string>;

export const EMPTY_NOTE_TEXTS: NoteTexts = { complaint: '', content: '', observations: '', plan: '' };

export function getFilledFieldNames(texts: NoteTexts): NoteFieldName[] {
  return NOTE_FIELD_NAMES.filter((name) => texts[name].trim() !== '');
}
