import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormInput } from '@/components/forms/FormInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormPatient } from '@/features/patients/components/FormPatient';
import { usePatientsById } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { formatCents, parseMaskedCents } from '@/utils/money';

import { InstallmentFields } from '../components/InstallmentFields';
import {
  convertToFormValues,
  convertToPackageFields,
  isValidSessionCount,
  type PackageFormValues,
  suggestTotal,
} from '../packageFormValues';
import { MAX_SESSION_COUNT } from '../packages';
import { useSuggestedValue } from '../useSuggestedValue';
import { createPackageWrite } from '../writes/packageWrites';

export function NewPackageScreen({ route: { params } }: ScreenProps<'NewPackage'>): ReactNode {
  const { t } = useTranslation('finances');
  const outbox = useOutbox();
  const patientsById = usePatientsById();
  const { currentDate } = useAccountCalendar();
  const refusedInput = useRefusedInput(createPackageWrite, params.refusedItemId);
  const form = useForm({
    defaultValues: convertToFormValues(refusedInput ?? { patient: params.patientId }, currentDate),
  });
  const { control } = form;
  const [patientId, sessionCountText, totalAmount] = useWatch({
    control,
    name: ['patient', 'session_count', 'total_amount'],
  });
  const sessionCount = Number(sessionCountText);
  const sessionPrice = formatCents(Math.round(parseMaskedCents(totalAmount) / sessionCount));
  const suggestedTotal = suggestTotal(patientsById.get(patientId)?.default_price, sessionCount);
  useSuggestedValue(form, 'total_amount', suggestedTotal);

  function createPackage(values: PackageFormValues): Promise<void> {
    const request = { id: refusedInput?.id ?? randomUUID(), ...convertToPackageFields(values) };
    return outbox.submitWrite(createPackageWrite, request, params.refusedItemId);
  }

  return (
    <FormScreen
      form={form}
      title={t('packageForm.title')}
      submitLabel={t('packageForm.submit')}
      successMessage={t('packageForm.created')}
      onSubmit={createPackage}
    >
      <FormPatient control={control} name="patient" />
      <FieldRow>
        <FormInput
          control={control}
          name="session_count"
          kind="integer"
          label={t('packageForm.sessionCount')}
          findError={(text) =>
            isValidSessionCount(Number(text))
              ? undefined
              : t('packageForm.sessionCountRange', { max: MAX_SESSION_COUNT })
          }
        />
        <FormInput
          control={control}
          name="used_session_count"
          kind="integer"
          label={t('packageForm.usedCount')}
          findError={(text) =>
            sessionCount > 0 && Number(text) >= sessionCount ? t('errors.package_fully_used') : undefined
          }
        />
      </FieldRow>
      <FormInput
        control={control}
        name="total_amount"
        kind="money"
        label={t('packageForm.total')}
        hint={
          totalAmount && sessionCount > 0
            ? t('packageForm.sessionPrice', { amount: sessionPrice })
            : undefined
        }
        findError={(text) =>
          parseMaskedCents(text) < form.getValues('installment_count')
            ? t('errors.total_too_small')
            : undefined
        }
      />
      <InstallmentFields form={form} />
    </FormScreen>
  );
}
