import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillTabs } from '@/components/ui/PillTabs';
import { usePatientsById } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { usePaginatedQuery, useServerQuery } from '@/sync/useServerQuery';

import { PackageCard } from '../components/PackageCard';
import { finishedPackagesQuery, openPackagesQuery } from '../queries';

const TABS = ['open', 'finished'] as const;

export function PackagesScreen({ navigation }: ScreenProps<'Packages'>): ReactNode {
  const { t } = useTranslation('finances');
  const patientsById = usePatientsById();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const openQuery = useServerQuery(openPackagesQuery);
  const finishedQuery = usePaginatedQuery(finishedPackagesQuery, undefined, {
    isEnabled: tab === 'finished',
  });
  return (
    <Screen>
      <ScreenHeader title={t('shortcuts.packages')} exit="back" />
      <PillTabs
        options={TABS.map((value) => ({ value, label: t(`packages.${value}.tab`) }))}
        value={tab}
        onChange={setTab}
      />
      <QueryList
        query={tab === 'open' ? openQuery : finishedQuery}
        layout="cards"
        header={<SyncBanner />}
        renderRow={(sessionPackage) => (
          <PackageCard
            sessionPackage={sessionPackage}
            patientName={patientsById.get(sessionPackage.patient)?.name}
            onPress={() => navigation.navigate('PackageDetail', { packageId: sessionPackage.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="albums"
            title={t(`packages.${tab}.emptyTitle`)}
            message={t(`packages.${tab}.emptyMessage`)}
          />
        }
      />
      <ScreenFooter>
        <ActionButton
          icon="add"
          label={t('packages.new')}
          onPress={() => navigation.navigate('NewPackage', {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
