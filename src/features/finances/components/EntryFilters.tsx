import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '@/components/overlays/useDialogs';
import { Pill } from '@/components/ui/Pill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';

import { type EntryFilter, STATUS_FILTERS, TYPE_FILTERS } from '../entryDays';

type EntryFiltersProps = { filter: EntryFilter; onChange: (filter: EntryFilter) => void };

export function EntryFilters({ filter, onChange }: EntryFiltersProps): ReactNode {
  const { t } = useTranslation('finances');
  const { selectOption } = useDialogs();

  async function selectStatus(): Promise<void> {
    const status = await selectOption({
      title: t('filters.statusTitle'),
      options: STATUS_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) })),
      selectedValue: filter.status,
    });
    onChange({ ...filter, status: status ?? filter.status });
  }

  return (
    <Row wraps gap="sm">
      <View style={styles.types}>
        <SegmentedControl
          label={t('fields.type')}
          options={TYPE_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
      </View>
      <Pill
        role="button"
        icon="funnel-outline"
        label={t(filter.status === 'all' ? 'fields.status' : `filters.${filter.status}`)}
        isSelected={filter.status !== 'all'}
        onPress={selectStatus}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ types: { flexGrow: 1, flexShrink: 1 } });
