import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MenuButton } from '@/components/overlays/MenuButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Pill } from '@/components/ui/Pill';
import { SearchInput } from '@/components/ui/SearchInput';
import { Row } from '@/components/ui/Stack';
import { FirstPatientActions } from '@/features/patients/components/FirstPatientActions';
import { usePatientSearch } from '@/features/patients/usePatientSearch';
import type { TabScreenProps } from '@/routes';
import { joinDetails } from '@/utils/text';

import { PatientRow } from '../components/PatientRow';

export function PatientsScreen({ navigation }: TabScreenProps<'Patients'>): ReactNode {
  const { t } = useTranslation(['patientRecord', 'patients', 'common']);
  const [searchText, setSearchText] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const query = usePatientSearch(searchText);
  const activePatients = query.data?.filter(({ archived }) => !archived);
  const archivedPatients = query.data?.filter(({ archived }) => archived);
  const hasNoPatients = searchText === '' && query.data?.length === 0;

  function renderEmptyState(): ReactElement {
    if (searchText !== '') {
      return (
        <EmptyState icon="search" title={t('list.noResultsTitle')} message={t('list.noResultsMessage')}>
          <ActionButton variant="secondary" label={t('list.showAll')} onPress={() => setSearchText('')} />
        </EmptyState>
      );
    }
    if (hasNoPatients) {
      return (
        <EmptyState icon="person" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
          <FirstPatientActions />
        </EmptyState>
      );
    }
    return showsArchived ? (
      <EmptyState icon="archive" title={t('list.noArchivedTitle')} message={t('list.noArchivedMessage')}>
        <ActionButton
          variant="secondary"
          label={t('list.showActive')}
          onPress={() => setShowsArchived(false)}
        />
      </EmptyState>
    ) : (
      <EmptyState icon="person" title={t('list.noActiveTitle')} message={t('list.noActiveMessage')}>
        <ActionButton
          variant="secondary"
          label={t('list.showArchived')}
          onPress={() => setShowsArchived(true)}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('list.title')}>
        <MenuButton
          title={t('common:tabs.patients')}
          items={[
            {
              icon: 'document-text-outline',
              label: t('tabs.documents'),
              onPress: () => navigation.navigate('Documents'),
            },
            {
              icon: 'download-outline',
              label: t('patients:import'),
              onPress: () => navigation.navigate('PatientImport'),
            },
          ]}
        />
      </ScreenHeader>
      <QueryList
        query={{ ...query, data: showsArchived ? archivedPatients : activePatients }}
        layout="grouped"
        header={
          <>
            {!hasNoPatients && (
              <SearchInput
                placeholder={t('patients:searchPlaceholder')}
                value={searchText}
                onChange={setSearchText}
              />
            )}
            <SyncBanner />
            {!hasNoPatients && (
              <Row role="tablist" wraps gap="sm">
                <Pill
                  label={joinDetails(t('list.active'), activePatients?.length.toString())}
                  isSelected={!showsArchived}
                  onPress={() => setShowsArchived(false)}
                />
                <Pill
                  label={joinDetails(t('list.archived'), archivedPatients?.length.toString())}
                  isSelected={showsArchived}
                  onPress={() => setShowsArchived(true)}
                />
              </Row>
            )}
          </>
        }
        renderRow={(patient) => <PatientRow patient={patient} />}
        emptyState={renderEmptyState()}
      />
      {!hasNoPatients && (
        <FloatingButton
          label={t('patients:newPatient')}
          onPress={() => navigation.navigate('NewPatient', {})}
        />
      )}
    </Screen>
  );
}
