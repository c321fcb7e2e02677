import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PerformancePlanGate } from '@/components/data/PerformancePlanGate';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CircleButton } from '@/components/ui/CircleButton';
import { PillTabs } from '@/components/ui/PillTabs';
import type { ScreenProps } from '@/routes';
import type { InvoicesTabName } from '@/routes/invoices';
import { useAccount } from '@/sync/useAccount';

import { DocumentsTab } from '../components/list/DocumentsTab';
import { PendingTab } from '../components/list/PendingTab';

const TAB_NAMES: InvoicesTabName[] = ['pending', 'documents'];

export function InvoicesScreen({ navigation, route }: ScreenProps<'Invoices'>): ReactNode {
  const { t } = useTranslation('invoices');
  const { plan } = useAccount();
  const selectedTab = route.params?.tab ?? 'pending';
  const selectTab = (tab: InvoicesTabName): void => navigation.setParams({ tab });
  return (
    <Screen>
      <ScreenHeader title={t('list.title')} exit="back">
        {plan === 'performance' && (
          <CircleButton
            icon="options-outline"
            label={t('tax.name')}
            onPress={() => navigation.navigate('TaxSettings')}
          />
        )}
      </ScreenHeader>
      <PerformancePlanGate description={t('lockDescription')}>
        <PillTabs
          options={TAB_NAMES.map((value) => ({ value, label: t(`list.tabs.${value}`) }))}
          value={selectedTab}
          onChange={selectTab}
        />
        {selectedTab === 'pending' ? (
          <PendingTab />
        ) : (
          <DocumentsTab onShowPending={() => selectTab('pending')} />
        )}
      </PerformancePlanGate>
    </Screen>
  );
}
