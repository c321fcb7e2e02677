import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ListOption, useDialogs } from '@/components/overlays/useDialogs';
import { Pill } from '@/components/ui/Pill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { type DisplayStatus, STATUS_APPEARANCES } from '@/features/scheduling/sessionStatus';
import { capitalizeText } from '@/utils/text';

import type { AgendaPeriod, StatusFilter } from '../../agendaRows';

type AgendaFiltersProps = {
  period: AgendaPeriod;
  statusFilter: StatusFilter;
  onPeriodChange: (period: AgendaPeriod) => void;
  onStatusFilterChange: (statusFilter: StatusFilter) => void;
};

export function AgendaFilters({
  period,
  statusFilter,
  onPeriodChange,
  onStatusFilterChange,
}: AgendaFiltersProps): ReactNode {
  const { t } = useTranslation(['agenda', 'scheduling']);
  const { selectOption } = useDialogs();
  const getLabel = (status: StatusFilter): string =>
    status === 'all' ? t('filters.all') : capitalizeText(t(`scheduling:statuses.${status}`));

  async function selectStatusFilter(): Promise<void> {
    const statuses = Object.keys(STATUS_APPEARANCES) as DisplayStatus[];
    const options: ListOption<StatusFilter>[] = [
      { value: 'all', label: getLabel('all'), icon: 'albums-outline' },
      ...statuses.map((status) => ({
        value: status,
        label: getLabel(status),
        ...STATUS_APPEARANCES[status],
      })),
    ];
    onStatusFilterChange(
      (await selectOption({ title: t('filters.title'), options, selectedValue: statusFilter })) ??
        statusFilter,
    );
  }

  return (
    <Row wraps gap="xs" justify="space-between">
      <View style={styles.periods}>
        <SegmentedControl
          label={t('filters.period')}
          options={[
            { value: 'day', label: t('filters.day') },
            { value: 'week', label: t('filters.week') },
          ]}
          value={period}
          onChange={onPeriodChange}
        />
      </View>
      <Pill
        role="button"
        icon="funnel-outline"
        label={getLabel(statusFilter)}
        isSelected={statusFilter !== 'all'}
        onPress={selectStatusFilter}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ periods: { minWidth: 130 } });
