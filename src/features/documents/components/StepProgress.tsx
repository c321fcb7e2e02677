import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepProgressBar } from '@/components/ui/StepProgressBar';

const STEPS = ['details', 'text', 'preview'] as const;

/** The current step of preparing a draft. */
export function StepProgress({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const { t } = useTranslation('documents');
  const number = STEPS.indexOf(step) + 1;
  const label = t('steps.progress', { number, total: STEPS.length, name: t(`steps.${step}`) });
  return <StepProgressBar label={label} stepNumber={number} stepCount={STEPS.length} />;
}
