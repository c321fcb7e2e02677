import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/data/QueryContent';
import { useServerAction } from '@/components/data/useServerAction';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { CircleButton } from '@/components/ui/CircleButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ScreenProps } from '@/routes';
import { useServerQuery } from '@/sync/useServerQuery';

import { CertificateCard } from '../components/CertificateCard';
import { certificateQuery } from '../queries';

const USES = [
  { name: 'documents', icon: 'document-text-outline' },
  { name: 'invoices', icon: 'receipt-outline' },
] as const;

export function CertificateScreen({ navigation }: ScreenProps<'Certificate'>): ReactNode {
  const { t } = useTranslation('certificates');
  const { askConfirmation } = useDialogs();
  const query = useServerQuery(certificateQuery);
  const hasCertificate = Boolean(query.data?.details);

  const removal = useServerAction(
    async (api) => {
      const isConfirmed = await askConfirmation({
        title: t('removal.title'),
        message: t('removal.message'),
        confirmLabel: t('removal.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await api.DELETE('/certificate');
      }
    },
    [certificateQuery.resource],
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} exit="back">
        {hasCertificate && (
          <CircleButton
            icon="trash-outline"
            label={t('removal.action')}
            isDisabled={removal.isRunning}
            onPress={removal.run}
          />
        )}
      </ScreenHeader>
      <ScreenContent onRefresh={query.refetch}>
        <QueryContent query={query} skeletonRowCount={2}>
          {({ state, details }) => (
            <>
              {details ? (
                <CertificateCard details={details} isExpired={state === 'expired'} />
              ) : (
                <EmptyState icon="ribbon" title={t('empty.title')} message={t('empty.message')} />
              )}
              <RowGroup label={t('uses.title')}>
                {USES.map(({ name, icon }) => (
                  <InfoRow
                    key={name}
                    icon={icon}
                    title={t(`uses.${name}.title`)}
                    text={t(`uses.${name}.description`)}
                  />
                ))}
              </RowGroup>
            </>
          )}
        </QueryContent>
      </ScreenContent>
      {query.data && (
        <ScreenFooter>
          <ActionButton
            icon="cloud-upload-outline"
            label={t(hasCertificate ? 'replace' : 'add')}
            onPress={() => navigation.navigate('CertificateUpload')}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
