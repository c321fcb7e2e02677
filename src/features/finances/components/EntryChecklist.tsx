import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAccount } from '@/sync/useAccount';

import { sortEntries } from '../entries';
import { describeEntry, formatAmount } from '../entryTexts';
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
          <Touchable
            key={entry.id}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() =>
              onChange(isSelected ? selectedIds.filter((id) => id !== entry.id) : [...selectedIds, entry.id])
            }
          >
            <ListRow
              title={describeEntry(entry, timeZone)}
              leading={<Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} />}
              trailing={<Typography>{formatAmount(entry.amount)}</Typography>}
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
