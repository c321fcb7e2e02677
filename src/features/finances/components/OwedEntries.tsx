import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { useAccountCalendar } from '@/sync/useAccount';
import { sumCents } from '@/utils/money';

import { EntryRow } from './EntryRow';
import { FigureCard } from './FigureCard';
import { OverdueNote } from './FigureNotes';
import { isOverdue, sortEntries } from '../entries';
import type { Entry } from '../queries';

export function OwedEntries({ patientId, entries }: { patientId: string; entries: Entry[] }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();

  if (entries.length === 0) {
    return (
      <RowGroup>
        <ListRow
          title={t('owed.nothing')}
          subtitle={t('owed.nothingMessage')}
          leading={<IconAvatar icon="checkmark" tone="success" />}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <FigureCard label={t('owed.title')} cents={sumCents(entries)}>
        <OverdueNote cents={sumCents(entries.filter((entry) => isOverdue(entry, currentDate)))} />
        <Row wraps gap="sm">
          <Pill
            role="button"
            icon="cash-outline"
            label={t('owed.receive')}
            isPrimary
            onPress={() => navigation.navigate('NewPayment', { patientId })}
          />
          <Pill
            role="button"
            icon="paper-plane-outline"
            label={t('owed.sendStatement')}
            onPress={() => navigation.navigate('Statement', { patientId })}
          />
        </Row>
      </FigureCard>
      <RowGroup>
        {sortEntries(entries).map((entry) => (
          <EntryRow key={entry.id} entries={[entry]} showsDate />
        ))}
      </RowGroup>
    </>
  );
}
