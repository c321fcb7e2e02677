import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { FormInput } from '@/components/forms/FormInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';
import { useServerQuery } from '@/sync/useServerQuery';
import { convertInputToDecimal, formatAmount, formatCents } from '@/utils/money';

import { PackageProgress } from '../components/PackageProgress';
import { computePackageBalance } from '../packages';
import { type Entry, type Package, packageByIdQuery, packageEntriesQuery } from '../queries';
import { closePackageWrite } from '../writes/packageWrites';

type ClosePackageFormProps = { sessionPackage: Package; entries: Entry[] };

function ClosePackageForm({ sessionPackage, entries }: ClosePackageFormProps): ReactNode {
  const { t } = useTranslation('finances');
  const outbox = useOutbox();
  const { currentDate } = useAccountCalendar();
  const { usedCents, paidCents } = computePackageBalance(sessionPackage, entries);
  const form = useForm({
    defaultValues: {
      owed_amount: usedCents > paidCents ? formatCents(usedCents - paidCents) : '',
      due_date: currentDate,
    },
  });
  const owedAmount = useWatch({ control: form.control, name: 'owed_amount' });
  return (
    <FormScreen
      form={form}
      title={t('closing.title')}
      submitLabel={t('closing.submit')}
      successMessage={t('closing.closed')}
      onSubmit={(values) =>
        outbox.submitWrite(closePackageWrite, {
          sessionPackage,
          closedDate: currentDate,
          body: { ...values, owed_amount: convertInputToDecimal(values.owed_amount) },
        })
      }
    >
      <Card>
        <PackageProgress sessionPackage={sessionPackage} />
        <DottedSeparator />
        <DetailList
          details={[
            { label: t('packageForm.total'), value: formatAmount(sessionPackage.total_amount) },
            { label: t('closing.usedValue'), value: formatCents(usedCents) },
            { label: t('closing.paid'), value: formatCents(paidCents) },
          ]}
        />
      </Card>
      {paidCents > usedCents && (
        <Banner
          tone="warning"
          message={t('closing.overpaid', { amount: formatCents(paidCents - usedCents) })}
        />
      )}
      <FormInput
        control={form.control}
        name="owed_amount"
        kind="money"
        label={t('closing.owedAmount')}
        isOptional
      />
      {owedAmount !== '' && (
        <FormDateTime control={form.control} name="due_date" mode="date" label={t('fields.dueDate')} />
      )}
      <Typography variant="secondary">{t('closing.consequence')}</Typography>
    </FormScreen>
  );
}

export function ClosePackageScreen({ route: { params } }: ScreenProps<'ClosePackage'>): ReactNode {
  const packageQuery = useRowById(packageByIdQuery, params.packageId);
  const entriesQuery = useServerQuery(packageEntriesQuery, params.packageId);
  return packageQuery.data && entriesQuery.data ? (
    <ClosePackageForm sessionPackage={packageQuery.data} entries={entriesQuery.data} />
  ) : (
    <FallbackScreen query={packageQuery.data ? entriesQuery : packageQuery} />
  );
}
