import { randomUUID } from 'expo-crypto';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readBody } from '@/api/client';
import { QueryContent } from '@/components/data/QueryContent';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { EmptyState } from '@/components/ui/EmptyState';
import { Typography } from '@/components/ui/Typography';
import { LinkStatus } from '@/features/patient-links/components/LinkStatus';
import { useLinkSending } from '@/features/patient-links/useLinkSending';
import type { Patient } from '@/features/patients/queries';
import { useServerQuery } from '@/sync/useServerQuery';
import { getFirstName } from '@/utils/text';

import { AnamnesisAnswers } from './AnamnesisAnswers';
import { anamnesesQuery, type Anamnesis } from '../queries';

function SendLinkFooter({ patient, latest }: { patient: Patient; latest: Anamnesis | undefined }): ReactNode {
  const { t } = useTranslation('records');
  const sendLink = useLinkSending({
    patient,
    resource: 'anamneses',
    issueLink: (api, sendsOnWhatsApp) => {
      const body = { id: randomUUID(), patient: patient.id, sends_on_whatsapp: sendsOnWhatsApp };
      return readBody(api.POST('/anamneses', { body }));
    },
  });
  const needsLink = latest?.link.state !== 'used' && latest?.link.state !== 'open';
  return (
    <ScreenFooter>
      <ActionButton
        variant={needsLink ? 'primary' : 'secondary'}
        icon="paper-plane-outline"
        label={t(latest ? 'anamnesis.resend' : 'anamnesis.send')}
        isBusy={sendLink.isRunning}
        onPress={sendLink.run}
      />
    </ScreenFooter>
  );
}

function AnamnesisStatusCard({ anamnesis: { kind, link } }: { anamnesis: Anamnesis }): ReactNode {
  const { t } = useTranslation('records');
  return (
    <Card gap="md" label={t(`anamnesis.kinds.${kind}`)}>
      <LinkStatus link={link} />
      {link.state !== 'used' && (
        <>
          <DottedSeparator />
          <Typography variant="secondary">
            {t(link.state === 'open' ? 'anamnesis.waitingHint' : 'anamnesis.unansweredHint')}
          </Typography>
        </>
      )}
    </Card>
  );
}

export function AnamnesisTab({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('records');
  const query = useServerQuery(anamnesesQuery, patient.id);
  const emptyMessage = patient.archived
    ? t('anamnesis.archivedMessage')
    : t('anamnesis.emptyMessage', { name: getFirstName(patient.guardian_name || patient.name) });
  return (
    <>
      <ScreenContent onRefresh={query.refetch}>
        {query.data?.length === 0 && (
          <EmptyState icon="clipboard-outline" title={t('anamnesis.emptyTitle')} message={emptyMessage} />
        )}
        <QueryContent query={query}>
          {(anamneses) =>
            anamneses.map((anamnesis) => (
              <Fragment key={anamnesis.id}>
                <AnamnesisStatusCard anamnesis={anamnesis} />
                {anamnesis.sections && <AnamnesisAnswers sections={anamnesis.sections} />}
              </Fragment>
            ))
          }
        </QueryContent>
      </ScreenContent>
      {query.data && !patient.archived && <SendLinkFooter patient={patient} latest={query.data[0]} />}
    </>
  );
}
