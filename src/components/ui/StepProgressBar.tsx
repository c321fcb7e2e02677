import type { ReactNode } from 'react';

import { SegmentedProgressBar } from './SegmentedProgressBar';
import { Column } from './Stack';
import { Typography } from './Typography';

type StepProgressBarProps = { label: string; stepNumber: number; stepCount: number };

export function StepProgressBar({ label, stepNumber, stepCount }: StepProgressBarProps): ReactNode {
  return (
    <Column gap="sm">
      <Typography aria-hidden variant="label">
        {label}
      </Typography>
      <SegmentedProgressBar label={label} progress={stepNumber / stepCount} />
    </Column>
  );
}
