import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FirstPatientActions } from '@/features/patients/components/FirstPatientActions';
import { patientsQuery } from '@/features/patients/queries';
import { useServerQuery } from '@/sync/useServerQuery';

import type { AgendaSelection } from '../../agendaRows';

type AgendaEmptyStateProps = { selection: AgendaSelection; onClearFilter: () => void };

export function AgendaEmptyState({ selection, onClearFilter }: AgendaEmptyStateProps): ReactNode {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  if (useServerQuery(patientsQuery).data?.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear"
        title={t('empty.newAccountTitle')}
        message={t('empty.newAccountMessage')}
      >
        <FirstPatientActions />
      </EmptyState>
    );
  }
  if (selection.statusFilter !== 'all') {
    return (
      <EmptyState icon="funnel" title={t('empty.filteredTitle')} message={t('empty.filteredMessage')}>
        <ActionButton variant="secondary" label={t('empty.clearFilter')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="cafe" title={t(`empty.${selection.period}Title`)} message={t('empty.message')}>
      <ActionButton
        variant="secondary"
        label={t('empty.book')}
        onPress={() => navigation.navigate('NewSession', { date: selection.date })}
      />
    </EmptyState>
  );
}
