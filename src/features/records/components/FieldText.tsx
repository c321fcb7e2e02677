import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LongText } from '@/components/ui/LongText';
import { Typography } from '@/components/ui/Typography';

import { formatFieldValue, type TextFieldName } from '../textFields';

export function FieldText({ name, value }: { name: TextFieldName; value: string }): ReactNode {
  const { t } = useTranslation('records');
  const text = formatFieldValue(name, value);
  return text === '' ? <Typography color="textSecondary">{t('blank')}</Typography> : <LongText text={text} />;
}
