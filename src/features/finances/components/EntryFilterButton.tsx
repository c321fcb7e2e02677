import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListOption, useDialogs } from '@/components/overlays/useDialogs';
import { CircleButton } from '@/components/ui/CircleButton';

import type { EntryFilter } from '../entryFilters';

const OPTIONS: Omit<ListOption<EntryFilter>, 'label'>[] = [
  { value: 'all', icon: 'list' },
  { value: 'income', icon: 'arrow-down', tone: 'success' },
  { value: 'receivable', icon: 'time-outline', tone: 'warning' },
  { value: 'expense', icon: 'arrow-up' },
  { value: 'payable', icon: 'time-outline', tone: 'warning' },
  { value: 'settled', icon: 'checkmark', tone: 'success' },
];

type EntryFilterButtonProps = { filter: EntryFilter; onChange: (filter: EntryFilter) => void };

export function EntryFilterButton({ filter, onChange }: EntryFilterButtonProps): ReactNode {
  const { t } = useTranslation('finances');
  const { selectOption } = useDialogs();

  async function selectFilter(): Promise<void> {
    const selectedFilter = await selectOption({
      title: t('filters.title'),
      options: OPTIONS.map((option) => ({ ...option, label: t(`filters.${option.value}`) })),
      selectedValue: filter,
    });
    onChange(selectedFilter ?? filter);
  }

  return (
    <CircleButton
      showsLabel
      icon="funnel-outline"
      label={t('filters.open')}
      isPrimary={filter !== 'all'}
      onPress={selectFilter}
    />
  );
}
