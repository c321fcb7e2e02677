import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/AmountLine';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount } from '@/sync/useAccount';
import { formatAmount } from '@/utils/money';

import { sortEntries } from '../entries';
import { describeEntry } from '../entryTexts';
import type { Entry } from '../queries';

type EntryChecklistProps = {
  entries: Entry[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
};

export function EntryChecklist({ entries, selectedIds, onChange }: EntryChecklistProps): ReactNode {
  const { t } = useTranslation('finances');
  const timeZone = useAccount().time_zone;
  return (
    <RowGroup label={t('entries')}>
      {sortEntries(entries).map((entry) => {
        const isSelected = selectedIds.includes(entry.id);
        return (
          <CheckboxRow
            key={entry.id}
            isSelected={isSelected}
            onToggle={() =>
              onChange(isSelected ? selectedIds.filter((id) => id !== entry.id) : [...selectedIds, entry.id])
            }
          >
            <AmountLine title={describeEntry(entry, timeZone)} amountText={formatAmount(entry.amount)} />
          </CheckboxRow>
        );
      })}
    </RowGroup>
  );
}
