import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useServices } from '@/services/Services';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { sumCents } from '@/utils/money';

import { EntryChecklist } from '../components/EntryChecklist';
import { selectCurrentEntries } from '../entries';
import { buildPixCode } from '../pixCode';
import { financeSettingsQuery, owedEntriesQuery } from '../queries';
import { buildStatementMessage } from '../statementMessage';

/** The statement of what a patient owes, as a message with one Pix code. It is built on the phone. */
export function StatementScreen({ navigation, route }: ScreenProps<'Statement'>): ReactNode {
  const { t } = useTranslation('finances');
  const { sharing } = useServices();
  const account = useAccount();
  const { currentDate } = useAccountCalendar();
  const settings = useServerQuery(financeSettingsQuery).data;
  const patientQuery = usePatient(route.params.patientId);
  const owedQuery = useServerQuery(owedEntriesQuery, route.params.patientId);
  const [chosenIds, setChosenIds] = useState<string[]>();

  if (!patientQuery.data || !owedQuery.data) {
    return <FallbackScreen query={patientQuery.data ? owedQuery : patientQuery} />;
  }
  const selectedIds = chosenIds ?? selectCurrentEntries(owedQuery.data, currentDate).map(({ id }) => id);
  const entries = owedQuery.data.filter(({ id }) => selectedIds.includes(id));
  const isEmpty = entries.length === 0;
  const pixCode = settings?.pix_key
    ? buildPixCode({
        key: settings.pix_key,
        name: account.name,
        city: settings.pix_city,
        cents: sumCents(entries),
      })
    : undefined;
  const message = buildStatementMessage({
    patientName: patientQuery.data.name,
    entries,
    timeZone: account.time_zone,
    pixCode,
  });

  return (
    <Screen>
      <ScreenHeader title={t('statement.title')} exit="back" />
      <ScreenContent onRefresh={owedQuery.refetch}>
        {!pixCode && (
          <Banner
            tone="info"
            icon="key-outline"
            message={t('statement.addPixKey')}
            onPress={() => navigation.navigate('FinanceSettings')}
          />
        )}
        <EntryChecklist entries={owedQuery.data} selectedIds={selectedIds} onChange={setChosenIds} />
        <SectionLabel text={t('statement.preview')} />
        <Card>
          <Typography variant="secondary" color={isEmpty ? 'textSecondary' : 'text'} selectable>
            {isEmpty ? t('selectEntries') : message}
          </Typography>
        </Card>
      </ScreenContent>
      <ScreenFooter>
        <ActionButton
          icon="paper-plane-outline"
          label={t('statement.share')}
          isDisabled={isEmpty}
          onPress={() => sharing.shareText(message)}
        />
        {pixCode && (
          <ActionButton
            variant="secondary"
            label={t('statement.shareCode')}
            isDisabled={isEmpty}
            onPress={() => sharing.shareText(pixCode)}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
