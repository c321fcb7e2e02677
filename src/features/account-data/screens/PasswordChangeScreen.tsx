import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPassword } from '@/components/forms/FormPassword';
import { FormScreen } from '@/components/forms/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { useSyncClient } from '@/sync/SyncClient';

export function PasswordChangeScreen(): ReactNode {
  const { t } = useTranslation('accountData');
  const { api } = useSyncClient();
  const form = useForm({ defaultValues: { password: '', new_password: '', repeatedPassword: '' } });
  return (
    <FormScreen
      form={form}
      title={t('password.title')}
      submitLabel={t('password.submit')}
      successMessage={t('password.saved')}
      onSubmit={({ password, new_password }) =>
        api.POST('/account/password', { body: { password, new_password } })
      }
    >
      <FormPassword
        control={form.control}
        name="password"
        label={t('password.current')}
        inputProps={{ enterKeyHint: 'next', onSubmitEditing: () => form.setFocus('new_password') }}
      />
      <FormPassword
        control={form.control}
        name="new_password"
        label={t('password.new')}
        hint={t('password.hint')}
        inputProps={{
          autoComplete: 'new-password',
          enterKeyHint: 'next',
          onSubmitEditing: () => form.setFocus('repeatedPassword'),
        }}
      />
      <FormPassword
        control={form.control}
        name="repeatedPassword"
        label={t('password.repeated')}
        findError={(text) => (text === form.getValues('new_password') ? undefined : t('password.mismatch'))}
        inputProps={{ autoComplete: 'new-password' }}
      />
      <Banner tone="info" icon="phone-portrait-outline" message={t('password.devicesNote')} />
    </FormScreen>
  );
}
