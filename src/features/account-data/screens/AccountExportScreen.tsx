import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { readBody } from '@/api/client';
import { QueryContent } from '@/components/data/QueryContent';
import { SyncBanner } from '@/components/data/SyncBanner';
import { useServerAction } from '@/components/data/useServerAction';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/services/Services';
import { useSyncClient } from '@/sync/SyncClient';
import { useServerQuery } from '@/sync/useServerQuery';

import { ExportStatusCard } from '../components/ExportStatusCard';
import { currentExportQuery } from '../queries';
import { usePasswordPrompt } from '../usePasswordPrompt';

const CONTENTS = [
  { key: 'export.contents.records', icon: 'reader-outline' },
  { key: 'export.contents.documents', icon: 'create-outline' },
  { key: 'export.contents.invoices', icon: 'receipt-outline' },
  { key: 'export.contents.data', icon: 'grid-outline' },
] as const;

export function AccountExportScreen(): ReactNode {
  const { t } = useTranslation('accountData');
  const client = useSyncClient();
  const { network } = useServices();
  const promptForPassword = usePasswordPrompt();
  const query = useServerQuery(currentExportQuery);
  const state = query.data?.export?.state;
  const isInProgress = state === 'pending' || state === 'running';
  // The system browser streams the file to storage, whatever its size.
  const download = useServerAction(
    async (api) => Linking.openURL((await readBody(api.POST('/account-export/link'))).url),
    [currentExportQuery.resource],
  );

  function startExport(): void {
    promptForPassword({
      message: t('export.passwordMessage'),
      submitLabel: t('export.confirm'),
      onSubmit: async (body) => {
        await client.api.POST('/account-export', { body });
        await query.refetch();
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} exit="back" />
      <ScreenContent onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(data) => (
            <>
              <SyncBanner />
              <ExportStatusCard accountExport={data.export} />
              <RowGroup label={t('export.contents.label')}>
                {CONTENTS.map(({ key, icon }) => (
                  <InfoRow key={key} icon={icon} title={t(`${key}.title`)} text={t(`${key}.text`)} />
                ))}
              </RowGroup>
              <Typography variant="secondary" isCentered selectable>
                {t('export.computerHint', { url: `${network.apiUrl}/my-data` })}
              </Typography>
            </>
          )}
        </QueryContent>
      </ScreenContent>
      {state === 'ready' && (
        <ScreenFooter>
          <ActionButton
            icon="download-outline"
            label={t('export.download')}
            isBusy={download.isRunning}
            onPress={download.run}
          />
          <ActionButton variant="plain" label={t('export.restart')} onPress={startExport} />
        </ScreenFooter>
      )}
      {query.data && state !== 'ready' && (
        <ScreenFooter>
          <ActionButton
            label={t(isInProgress ? 'export.preparing' : 'export.start')}
            isBusy={isInProgress}
            onPress={startExport}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
