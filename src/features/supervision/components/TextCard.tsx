import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';

type TextCardProps = { label: string; text: string; emptyMessage?: string };

export function TextCard({ label, text, emptyMessage }: TextCardProps): ReactNode {
  return (
    <Card label={label}>
      {text ? (
        <Typography selectable>{text}</Typography>
      ) : (
        <Typography color="textSecondary">{emptyMessage}</Typography>
      )}
    </Card>
  );
}
