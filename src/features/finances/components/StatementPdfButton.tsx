import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readFile } from '@/api/client';
import { useServerAction } from '@/components/data/useServerAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import type { Patient } from '@/features/patients/queries';
import { useServices } from '@/services/Services';
import { useAccount } from '@/sync/useAccount';
import { usePaginatedQuery } from '@/sync/useServerQuery';
import { formatMonth } from '@/utils/dateFormatting';
import { getMonth } from '@/utils/plainDates';
import { getFirstName } from '@/utils/text';

import { type EntryPayment, patientPaymentsQuery } from '../queries';

type StatementPdfButtonProps = { payment: EntryPayment; patient: Patient };

/** Shares the PDF that a health insurer requires for a reimbursement. */
export function StatementPdfButton({ payment, patient }: StatementPdfButtonProps): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const account = useAccount();
  const { sharing } = useServices();
  const { askQuestion } = useDialogs();
  const month = getMonth(payment.date);
  const payments = usePaginatedQuery(patientPaymentsQuery, patient.id).data ?? [];
  const monthPaymentCount = payments.filter(({ date }) => getMonth(date) === month).length;

  const sharePdf = useServerAction(async (api, includesWholeMonth: boolean) => {
    const call = api.GET('/payments/{id}/statement', {
      params: { path: { id: payment.id }, query: { includes_whole_month: includesWholeMonth } },
      parseAs: 'arrayBuffer',
    });
    const fileName = t('payment.fileName', {
      name: getFirstName(patient.name),
      date: includesWholeMonth ? month : payment.date,
    });
    await sharing.shareFile(await readFile(call, fileName));
  });

  async function startSharing(): Promise<void> {
    const includesWholeMonth =
      monthPaymentCount > 1 &&
      (await askQuestion({
        title: t('payment.scopeTitle'),
        answers: [
          {
            value: true,
            label: t('payment.wholeMonth', { total: monthPaymentCount, month: formatMonth(month) }),
          },
          { value: false, label: t('payment.onlyThis') },
        ],
      }));
    if (includesWholeMonth !== undefined) {
      sharePdf.run(includesWholeMonth);
    }
  }

  return account.cpf && account.reg_number ? (
    <ActionButton
      icon="share-outline"
      label={t('payment.sharePdf')}
      isBusy={sharePdf.isRunning}
      onPress={startSharing}
    />
  ) : (
    <Banner
      tone="warning"
      message={t('errors.statement_profile_incomplete')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
