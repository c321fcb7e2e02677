import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook, RADIUS, SIZE, SPACING } from '@/theme';

import { Column } from '../ui/Stack';
import { Typography } from '../ui/Typography';

export type FieldTexts = { label: string; hint?: string; isOptional?: boolean };

type FieldProps = FieldTexts & { errorMessage?: string; children: ReactNode };

/** A control with its label above it, and its error or hint below. */
export function Field({ label, hint, isOptional, errorMessage, children }: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Typography aria-hidden variant="secondary">
        {isOptional ? t('optionalField', { label }) : label}
      </Typography>
      {children}
      {errorMessage ? (
        <Typography role="alert" accessibilityLiveRegion="polite" variant="secondary" color="danger">
          {errorMessage}
        </Typography>
      ) : (
        hint !== undefined && <Typography variant="secondary">{hint}</Typography>
      )}
    </Column>
  );
}

export const useFieldStyles = createStyleHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.field,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.text, boxShadow: `0 0 0 1px ${palette.text}` },
  invalid: { borderColor: palette.tones.danger.text },
}));
