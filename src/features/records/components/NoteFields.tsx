import type { ReactNode } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextCard } from '@/components/forms/FormTextCard';

import { getFilledFieldNames, MAX_TEXT_LENGTH, NOTE_FIELD_NAMES, type NoteTexts } from '../noteTexts';

const [FIRST_FIELD_NAME] = NOTE_FIELD_NAMES;

/** The four fields of a note. If all are empty, the first shows the error. */
export function NoteFields<Values extends NoteTexts>({ control }: { control: Control<Values> }): ReactNode {
  const { t } = useTranslation('records');

  function findEmptyNoteError(_: string, values: Values): string | undefined {
    return getFilledFieldNames(values).length === 0 ? t('errors.note_empty') : undefined;
  }

  return NOTE_FIELD_NAMES.map((name) => (
    <FormTextCard
      key={name}
      control={control}
      name={name as FieldPathByValue<Values, string>}
      label={t(`fields.${name}`)}
      placeholder={t(`placeholders.${name}`)}
      maxLength={MAX_TEXT_LENGTH}
      findError={name === FIRST_FIELD_NAME ? findEmptyNoteError : undefined}
      dependentName={FIRST_FIELD_NAME as FieldPathByValue<Values, string>}
    />
  ));
}
