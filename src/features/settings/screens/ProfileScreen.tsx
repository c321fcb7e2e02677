import { getCalendars } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FormSelect } from '@/components/forms/FormChoices';
import { FormInput } from '@/components/forms/FormInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { updateAccountWrite } from '@/features/accounts/writes';
import { LANGUAGE_OPTIONS } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { useAccount } from '@/sync/useAccount';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { formatCpf } from '@/utils/cpf';
import { pickChanges } from '@/utils/rows';
import { extractDigits } from '@/utils/text';

const MAX_NAME_LENGTH = 120;
const BRAZILIAN_ZONES = ['Sao_Paulo', 'Manaus', 'Rio_Branco', 'Noronha'] as const;

type ProfileValues = Required<Schemas['PatchedAccountRequest']>;

export function ProfileScreen({ route: { params } }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const outbox = useOutbox();
  const [account] = useState(useAccount());
  const { name, reg_number, cpf, time_zone, language } = {
    ...account,
    ...useRefusedInput(updateAccountWrite, params?.refusedItemId)?.changes,
  };
  const form = useForm<ProfileValues>({
    defaultValues: { name, reg_number, cpf: formatCpf(cpf), time_zone, language },
  });

  const brazilianOptions = BRAZILIAN_ZONES.map((city) => ({
    value: `America/${city}`,
    label: t(`timeZones.${city}`),
  }));
  // A psychologist who works from abroad finds the phone's zone in the list.
  const otherOptions = [...new Set([time_zone, getCalendars()[0].timeZone ?? time_zone])]
    .filter((zone) => !brazilianOptions.some(({ value }) => value === zone))
    .map((zone) => ({ value: zone, label: zone.replace(/.*\//, '').replaceAll('_', ' ') }));

  function saveProfile(values: ProfileValues): Promise<void> {
    const changes = pickChanges(account, {
      ...values,
      name: values.name.trim(),
      cpf: extractDigits(values.cpf),
    });
    return outbox.submitWrite(updateAccountWrite, { accountId: account.id, changes }, params?.refusedItemId);
  }

  return (
    <FormScreen
      form={form}
      title={t('profile.title')}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      onSubmit={saveProfile}
    >
      <FormInput
        control={form.control}
        name="name"
        kind="name"
        label={t('accounts:fields.name')}
        maxLength={MAX_NAME_LENGTH}
        inputProps={{ autoComplete: 'name' }}
      />
      <FormInput
        control={form.control}
        name="reg_number"
        label={t('accounts:fields.reg_number')}
        hint={t('profile.crpHint')}
        isOptional
        inputProps={{ placeholder: '06/123456', autoCorrect: false }}
      />
      <FormInput
        control={form.control}
        name="cpf"
        kind="cpf"
        label={t('accounts:fields.cpf')}
        hint={t('profile.cpfHint')}
        isOptional
      />
      <FormSelect
        control={form.control}
        name="time_zone"
        label={t('profile.timeZone')}
        hint={t('profile.timeZoneHint')}
        options={[...brazilianOptions, ...otherOptions]}
      />
      <FormSelect
        control={form.control}
        name="language"
        label={t('profile.language')}
        hint={t('profile.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
    </FormScreen>
  );
}
