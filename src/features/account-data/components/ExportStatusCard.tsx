import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';

import { useDeadlineFormatter } from '../useDeadlineFormatter';

const STATE_APPEARANCES = {
  none: { name: 'none', icon: 'archive-outline', tone: 'info' },
  pending: { name: 'preparing', icon: 'hourglass-outline', tone: 'warning' },
  running: { name: 'preparing', icon: 'hourglass-outline', tone: 'warning' },
  ready: { name: 'ready', icon: 'checkmark', tone: 'success' },
  failed: { name: 'failed', icon: 'alert', tone: 'danger' },
} as const;

function formatFileSize(byteCount: number, language: string): string {
  const [amount, unit] = byteCount < 1e6 ? [Math.ceil(byteCount / 1e3), 'kB'] : [byteCount / 1e6, 'MB'];
  return `${amount.toLocaleString(language, { maximumFractionDigits: 1 })} ${unit}`;
}

type ExportStatusCardProps = { accountExport: Schemas['AccountExport'] | null };

export function ExportStatusCard({ accountExport }: ExportStatusCardProps): ReactNode {
  const { t, i18n } = useTranslation('accountData');
  const formatDeadline = useDeadlineFormatter();
  const { name, icon, tone } = STATE_APPEARANCES[accountExport?.state ?? 'none'];
  return (
    <Card gap="md">
      <Row gap="md" aria-live="polite">
        <IconAvatar icon={icon} tone={tone} size={44} />
        <SplitTitle text={t(`export.states.${name}.title`)} variant="heading" />
      </Row>
      <Typography color="textSecondary">{t(`export.states.${name}.text`)}</Typography>
      {accountExport && name === 'preparing' && (
        <SegmentedProgressBar label={t('export.progress')} progress={accountExport.progress_percent / 100} />
      )}
      {accountExport?.expires_at && accountExport.byte_count !== null && (
        <>
          <DottedSeparator />
          <DetailList
            details={[
              { label: t('export.size'), value: formatFileSize(accountExport.byte_count, i18n.language) },
              { label: t('export.createdAt'), value: formatDeadline(accountExport.created_at) },
              { label: t('export.expiresAt'), value: formatDeadline(accountExport.expires_at) },
            ]}
          />
        </>
      )}
    </Card>
  );
}
