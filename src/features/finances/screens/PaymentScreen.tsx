import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { SyncBanner } from '@/components/data/SyncBanner';
import { FieldRow } from '@/components/forms/FieldRow';
import { PickerField } from '@/components/forms/PickerField';
import { useDateTimePicker } from '@/components/forms/useDateTimePicker';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { formatDate } from '@/utils/dateFormatting';
import { playCommitHaptic } from '@/utils/haptics';
import { sumCents } from '@/utils/money';

import { EntryRow } from '../components/EntryRow';
import { FigureCard } from '../components/FigureCard';
import { StatementPdfButton } from '../components/StatementPdfButton';
import { usePaymentEntries } from '../detailHooks';
import { sortEntries } from '../entries';
import { useGoBackOnRemoval } from '../useGoBackOnRemoval';
import { useMethodOptions } from '../useMethodOptions';
import { type Settlement, undoPaymentWrite, updatePaymentWrite } from '../writes/paymentWrites';

function PaymentPickers({ payment, entries }: Settlement): ReactNode {
  const { t } = useTranslation(['finances', 'common']);
  const outbox = useOutbox();
  const showToast = useToast();
  const pickDate = useDateTimePicker();
  const methodOptions = useMethodOptions();
  const { selectOption } = useDialogs();
  const { currentDate } = useAccountCalendar();

  async function saveChanges(changes: Schemas['PatchedPaymentRequest']): Promise<void> {
    await outbox.queueWrite(updatePaymentWrite, { payment, entries, changes });
    playCommitHaptic();
    showToast({ message: t('common:saved') });
  }

  async function changeDate(): Promise<void> {
    const date = await pickDate({
      mode: 'date',
      label: t('fields.paymentDate'),
      value: payment.date,
      maxDate: currentDate,
    });
    if (date) {
      await saveChanges({ date });
    }
  }

  async function changeMethod(): Promise<void> {
    const method = await selectOption({
      title: t('fields.method'),
      options: methodOptions,
      selectedValue: payment.method,
    });
    if (method) {
      await saveChanges({ method });
    }
  }

  return (
    <FieldRow minWidths={[160, 160]}>
      <PickerField
        label={t('fields.paymentDate')}
        valueText={formatDate(payment.date, 'shortDayMonthYear')}
        hasChevron
        onPress={changeDate}
      />
      <PickerField
        label={t('fields.method')}
        valueText={t(`methods.${payment.method}`)}
        hasChevron
        onPress={changeMethod}
      />
    </FieldRow>
  );
}

function UndoPaymentButton(settlement: Settlement): ReactNode {
  const { t } = useTranslation('finances');
  const outbox = useOutbox();
  const showToast = useToast();
  const { askConfirmation } = useDialogs();

  async function undoPayment(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('payment.undoTitle'),
      message: t('payment.undoMessage', { count: settlement.entries.length }),
      confirmLabel: t('payment.undoConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.queueWrite(undoPaymentWrite, settlement);
      showToast({ message: t('payment.undone') });
    }
  }

  return (
    <ActionButton variant="plain" icon="arrow-undo-outline" label={t('payment.undo')} onPress={undoPayment} />
  );
}

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>): ReactNode {
  const { t } = useTranslation('finances');
  const { plan } = useAccount();
  const query = usePaymentEntries(route.params.paymentId);
  const entries = sortEntries(query.data ?? []);
  const [firstEntry] = entries;
  const patient = usePatient(firstEntry?.patient ?? undefined).data;
  useGoBackOnRemoval(firstEntry !== undefined);

  if (!firstEntry?.payment) {
    return <FallbackScreen query={query} />;
  }
  const { payment, status } = firstEntry;
  return (
    <Screen>
      <ScreenHeader title={t('payment.title')} exit="back" />
      <ScreenContent onRefresh={query.refetch}>
        <SyncBanner />
        <FigureCard label={patient?.name ?? t('fields.amount')} cents={sumCents(entries)}>
          <Row wraps gap="sm">
            <Chip tone="success" icon="checkmark-circle" label={t(`statuses.${status}`)} />
            <Typography variant="secondary">{formatDate(payment.date, 'long')}</Typography>
          </Row>
        </FigureCard>
        {payment.is_locked ? (
          <Banner
            tone="info"
            icon="lock-closed-outline"
            message={t('errors.payment_locked')}
            onPress={() => navigation.navigate('Invoices', { tab: 'documents' })}
          />
        ) : (
          <PaymentPickers payment={payment} entries={entries} />
        )}
        <RowGroup label={t('entries')}>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entries={[entry]} opensForm />
          ))}
        </RowGroup>
        {!payment.is_locked && <UndoPaymentButton payment={payment} entries={entries} />}
      </ScreenContent>
      {patient && (
        <ScreenFooter>
          <StatementPdfButton payment={payment} patient={patient} />
          {plan === 'performance' && !payment.is_locked && (
            <ActionButton
              variant="secondary"
              icon="receipt-outline"
              label={t('payment.issueDocuments')}
              onPress={() => navigation.navigate('IssueDocuments', { paymentIds: [payment.id] })}
            />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
