import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';

import { filterRows, findUnmappedField } from '../previews';
import type { Spreadsheet } from '../requests';

type PreviewSummaryProps = { spreadsheet: Spreadsheet; onReplace: () => void };

export function PreviewSummary({
  spreadsheet: { name, preview },
  onReplace,
}: PreviewSummaryProps): ReactNode {
  const { t } = useTranslation('patientImport');
  const newCount = filterRows(preview, 'new').length;
  const usedColumnCount = preview.columns.filter(({ field }) => field !== 'ignored').length;
  const unmappedField = findUnmappedField(preview);
  return (
    <>
      <Card>
        <Row gap="sm">
          <Column isFlexible>
            <Typography variant="secondary" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </Typography>
            <Typography variant="title">
              {t('preview.readyCount', { newCount, rowCount: preview.rows.length })}
            </Typography>
          </Column>
          <Pill role="button" icon="swap-horizontal" label={t('preview.replace')} onPress={onReplace} />
        </Row>
        <SegmentedProgressBar label={t('preview.progress')} progress={newCount / preview.rows.length} />
        <Typography variant="secondary">
          {t('preview.usedColumns', { usedColumnCount, count: preview.columns.length })}
        </Typography>
      </Card>
      {unmappedField && <Banner tone="warning" message={t(`preview.unmapped.${unmappedField}`)} />}
      {preview.sheet_name !== '' && (
        <Banner
          tone="info"
          icon="layers-outline"
          message={t('preview.sheet', { name: preview.sheet_name })}
        />
      )}
      {preview.is_month_first && (
        <Banner tone="info" icon="calendar-outline" message={t('preview.monthFirst')} />
      )}
    </>
  );
}
