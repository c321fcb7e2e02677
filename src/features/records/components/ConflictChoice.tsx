import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RadioCard } from '@/components/ui/RadioCard';
import { SectionLabel } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';

import { FieldText } from './FieldText';
import type { TextFieldName } from '../textFields';

const TEXT_SOURCES = ['local', 'remote'] as const;

type TextSource = (typeof TEXT_SOURCES)[number];
export type ConflictChoices = Partial<Record<TextFieldName, TextSource>>;

type ConflictChoiceProps = {
  control: Control<ConflictChoices>;
  name: TextFieldName;
  texts: Record<TextSource, string>;
};

/** Neither text starts selected, so that no edit is replaced without being seen. */
export function ConflictChoice({ control, name, texts }: ConflictChoiceProps): ReactNode {
  const { t } = useTranslation('records');
  const {
    field: { value: selectedSource, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { required: t('conflict.required') } });
  return (
    <Column role="radiogroup" aria-label={t(`fields.${name}`)} gap="sm">
      <SectionLabel text={t(`fields.${name}`)} />
      {TEXT_SOURCES.map((source) => (
        <RadioCard
          key={source}
          isSelected={source === selectedSource}
          onSelect={() => onChange(source)}
          details={<FieldText name={name} value={texts[source]} />}
        >
          <Typography variant="rowTitle">{t(`conflict.${source}`)}</Typography>
        </RadioCard>
      ))}
      {error && (
        <Typography role="alert" variant="secondary" color="danger">
          {error.message}
        </Typography>
      )}
    </Column>
  );
}
