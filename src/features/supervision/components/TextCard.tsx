import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { LongText } from '@/components/ui/LongText';
import { Typography } from '@/components/ui/Typography';

type TextCardProps = { label: string; text: string; emptyMessage?: string };

export function TextCard({ label, text, emptyMessage }: TextCardProps): ReactNode {
  return (
    <Card label={label}>
      {text ? <LongText text={text} /> : <Typography color="textSecondary">{emptyMessage}</Typography>}
    </Card>
  );
}
