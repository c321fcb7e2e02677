import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCell } from '@/components/data/ListCell';
import { Pill } from '@/components/ui/Pill';
import { GroupedRow } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/theme';
import { joinDetails } from '@/utils/text';

import { filterRows } from '../previews';
import type { ImportPreview, ImportRow } from '../requests';
import { PreviewRow } from './PreviewRow';

const STATUSES: ImportRow['status'][] = ['new', 'duplicate', 'invalid'];

export function PreviewRowList({
  preview,
  header,
}: {
  preview: ImportPreview;
  header: ReactNode;
}): ReactNode {
  const { t } = useTranslation('patientImport');
  const statuses = STATUSES.filter((status) => filterRows(preview, status).length > 0);
  const [selectedStatus, setSelectedStatus] = useState<ImportRow['status']>();
  const shownStatus = statuses.find((status) => status === selectedStatus) ?? statuses[0] ?? 'new';
  const rows = filterRows(preview, shownStatus);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={rows}
      keyExtractor={(row) => String(row.number)}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <PreviewRow row={item} />
        </GroupedRow>
      )}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <Column gap="md">{header}</Column>
          <Row role="tablist" wraps gap="xs">
            {statuses.map((status) => (
              <Pill
                key={status}
                label={joinDetails(t(`statuses.${status}`), String(filterRows(preview, status).length))}
                isSelected={status === shownStatus}
                onPress={() => setSelectedStatus(status)}
              />
            ))}
          </Row>
          {shownStatus !== 'new' && (
            <Typography variant="secondary" style={styles.explanation}>
              {t(`explanations.${shownStatus}`)}
            </Typography>
          )}
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { paddingBottom: SPACING.sm },
  explanation: { marginHorizontal: SPACING.xs, marginBottom: SPACING.xs },
});
