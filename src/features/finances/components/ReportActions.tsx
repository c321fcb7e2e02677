import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readBody, readFile } from '@/api/client';
import { useServerAction } from '@/components/data/useServerAction';
import { FieldRow } from '@/components/forms/FieldRow';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/services/Services';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatMonth } from '@/utils/dateFormatting';
import type { PlainMonth } from '@/utils/plainDates';

import { financeSettingsQuery } from '../queries';

function ShareButton({ month, format }: { month: PlainMonth; format: 'csv' | 'pdf' }): ReactNode {
  const { t } = useTranslation('finances');
  const { sharing } = useServices();
  const shareReport = useServerAction(async (api) => {
    const call = api.GET(`/finance-reports/${format}`, {
      params: { query: { month } },
      parseAs: 'arrayBuffer',
    });
    await sharing.shareFile(await readFile(call, t('reports.fileName', { month, format })));
  });
  return (
    <ActionButton
      variant="secondary"
      icon="share-outline"
      label={t(`reports.${format}`)}
      isBusy={shareReport.isRunning}
      onPress={shareReport.run}
    />
  );
}

function SendButton({ month, email }: { month: PlainMonth; email: string }): ReactNode {
  const { t } = useTranslation('finances');
  const showToast = useToast();
  const { askConfirmation } = useDialogs();
  // The id is kept until an answer arrives, so a retry after a lost response sends no second mail.
  const [deliveryId, setDeliveryId] = useState(() => randomUUID());
  const sendReport = useServerAction(
    async (api) => {
      const { outcome } = await readBody(api.POST('/report-deliveries', { body: { id: deliveryId, month } }));
      setDeliveryId(randomUUID());
      showToast({
        message: t(outcome === 'sent' ? 'reports.sent' : 'reports.notSent'),
        isError: outcome !== 'sent',
      });
    },
    ['finance-reports'],
  );

  async function confirmSending(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('reports.sendTitle', { month: formatMonth(month) }),
      message: t('reports.sendMessage', { email }),
      confirmLabel: t('reports.sendConfirm'),
    });
    if (isConfirmed) {
      sendReport.run();
    }
  }

  return (
    <ActionButton
      icon="mail-outline"
      label={t('reports.send')}
      isBusy={sendReport.isRunning}
      onPress={confirmSending}
    />
  );
}

function MailAction({ month }: { month: PlainMonth }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const settings = useServerQuery(financeSettingsQuery).data;
  if (settings?.is_mail_available === false) {
    return <Banner tone="neutral" message={t('errors.report_mail_unavailable')} />;
  }
  return settings?.accountant_email ? (
    <SendButton key={month} month={month} email={settings.accountant_email} />
  ) : (
    <ActionButton
      icon="mail-outline"
      label={t('reports.addAccountant')}
      onPress={() => navigation.navigate('FinanceSettings')}
    />
  );
}

export function ReportActions({ month }: { month: PlainMonth }): ReactNode {
  return (
    <ScreenFooter>
      <MailAction month={month} />
      <FieldRow>
        <ShareButton month={month} format="pdf" />
        <ShareButton month={month} format="csv" />
      </FieldRow>
    </ScreenFooter>
  );
}
