import type { Schemas } from '@/api/client';
import { formatDate } from '@/utils/dateFormatting';

import { NOTE_FIELD_NAMES } from './noteTexts';

/** The fields that each revision of a note or of a formulation holds. */
export const NOTE_REVISION_FIELD_NAMES = ['clinical_date', ...NOTE_FIELD_NAMES] as const;
export const FORMULATION_FIELD_NAMES = ['body'] as const;

export type TextFieldName = (typeof NOTE_REVISION_FIELD_NAMES | typeof FORMULATION_FIELD_NAMES)[number];
export type RevisionMetadata = Omit<Schemas['Formulation'], 'body'>;

export function formatFieldValue(name: TextFieldName, value: string): string {
  return name === 'clinical_date' ? formatDate(value, 'long') : value.trim();
}

export function buildFields<Name extends TextFieldName>(
  fieldNames: readonly Name[],
  getValue: (name: Name) => string,
): Record<Name, string> {
  return Object.fromEntries(fieldNames.map((name) => [name, getValue(name)])) as Record<Name, string>;
}

/** The server trims each text, so surrounding white space is not a difference. */
export function findDifferingFieldNames<Name extends TextFieldName>(
  fieldNames: readonly Name[],
  first: Record<NoInfer<Name>, string>,
  second: Record<NoInfer<Name>, string>,
): Name[] {
  return fieldNames.filter((name) => first[name].trim() !== second[name].trim());
}
