import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';

const STEPS = ['details', 'text', 'preview'] as const;

/** The current step of preparing a draft. */
export function StepProgress({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const { t } = useTranslation('documents');
  const number = STEPS.indexOf(step) + 1;
  const label = t('steps.progress', { number, total: STEPS.length, name: t(`steps.${step}`) });
  return (
    <Column gap="sm">
      <Typography aria-hidden variant="label">
        {label}
      </Typography>
      <SegmentedProgressBar label={label} progress={number / STEPS.length} />
    </Column>
  );
}
