import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormSelect } from '@/components/forms/FormChoices';
import { FormInput } from '@/components/forms/FormInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useAccount } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatCpf } from '@/utils/cpf';

import { MAX_PIX_KEY_LENGTH, PIX_KEY_FORMATS, type PixKeyType } from '../pixKeys';
import { financeSettingsQuery } from '../queries';
import { updateFinanceSettingsWrite } from '../writes/settingsWrites';

const MAX_CITY_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;
const KEY_TYPES = Object.keys(PIX_KEY_FORMATS) as PixKeyType[];

function FinanceSettingsForm({ settings }: { settings: Schemas['FinanceSettings'] }): ReactNode {
  const { t } = useTranslation(['finances', 'common']);
  const outbox = useOutbox();
  const { cpf } = useAccount();
  const form = useForm<Schemas['FinanceSettingsRequest']>({
    defaultValues: {
      pix_key_type: settings.pix_key_type,
      pix_key: PIX_KEY_FORMATS[settings.pix_key_type].formatKey?.(settings.pix_key) ?? settings.pix_key,
      pix_city: settings.pix_city,
      accountant_email: settings.accountant_email,
    },
  });
  const { control } = form;
  const [keyType, key] = useWatch({ control, name: ['pix_key_type', 'pix_key'] });
  const { inputKind, parseKey } = PIX_KEY_FORMATS[keyType];
  return (
    <FormScreen
      form={form}
      title={t('settings.title')}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      onSubmit={(values) =>
        outbox.submitWrite(updateFinanceSettingsWrite, { ...values, pix_key: parseKey(values.pix_key) })
      }
    >
      <Card label={t('methods.pix')} gap="md">
        <Typography variant="secondary">{t('settings.pixIntroduction')}</Typography>
        <FormSelect
          control={control}
          name="pix_key_type"
          label={t('settings.keyType')}
          options={KEY_TYPES.map((value) => ({ value, label: t(`settings.keyTypes.${value}`) }))}
        />
        <FormInput
          control={control}
          name="pix_key"
          kind={inputKind}
          label={t('settings.pixKey')}
          maxLength={MAX_PIX_KEY_LENGTH}
          inputProps={{ autoCapitalize: 'none', autoCorrect: false }}
          isOptional
        />
        {keyType === 'cpf' && key === '' && cpf !== '' && (
          <ActionButton
            variant="link"
            icon="person-outline"
            label={t('settings.useOwnCpf')}
            onPress={() => form.setValue('pix_key', formatCpf(cpf), { shouldDirty: true })}
          />
        )}
        <FormInput
          control={control}
          name="pix_city"
          kind="name"
          label={t('settings.city')}
          hint={t('settings.cityHint')}
          maxLength={MAX_CITY_LENGTH}
          isOptional={key === ''}
        />
      </Card>
      <Card label={t('settings.accountant')} gap="md">
        <FormInput
          control={control}
          name="accountant_email"
          kind="email"
          label={t('settings.accountantEmail')}
          hint={t('settings.accountantHint')}
          maxLength={MAX_EMAIL_LENGTH}
          isOptional
        />
      </Card>
    </FormScreen>
  );
}

export function FinanceSettingsScreen(): ReactNode {
  const query = useServerQuery(financeSettingsQuery);
  return query.data ? <FinanceSettingsForm settings={query.data} /> : <FallbackScreen query={query} />;
}
