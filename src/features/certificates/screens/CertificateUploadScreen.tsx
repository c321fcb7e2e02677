import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPassword } from '@/components/forms/FormPassword';
import { FormScreen } from '@/components/forms/FormScreen';
import { PickerField } from '@/components/forms/PickerField';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/services/Services';
import { useSyncClient } from '@/sync/SyncClient';

import { certificateQuery } from '../queries';

const MAX_FILE_BYTE_COUNT = 60_000;
const MAX_PASSWORD_LENGTH = 256;
// File providers disagree on the type of a .pfx file, so a narrower filter would hide it.
const MIME_TYPES = ['*/*'];

type UploadValues = { file: { name: string; base64: string } | null; password: string };

/** The upload bypasses the outbox, so that neither the file nor its password is stored on the phone. */
export function CertificateUploadScreen(): ReactNode {
  const { t } = useTranslation('certificates');
  const client = useSyncClient();
  const { filePicker } = useServices();
  const form = useForm<UploadValues>({ defaultValues: { file: null, password: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'file',
    rules: { required: t('upload.fileRequired') },
  });

  async function pickCertificateFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile(MIME_TYPES);
      if (file && file.byteCount > MAX_FILE_BYTE_COUNT) {
        form.setError('file', { message: t('errors.invalid_certificate_file') });
      } else if (file) {
        const bytes = new Uint8Array(await file.readContent());
        form.clearErrors();
        field.onChange({ name: file.name, base64: btoa(String.fromCharCode(...bytes)) });
      }
    } catch {
      form.setError('file', { message: t('upload.fileUnreadable') });
    }
  }

  async function uploadCertificate({ file, password }: UploadValues): Promise<void> {
    await client.api.PUT('/certificate', { body: { file: file?.base64 ?? '', password } });
    client.invalidateResources([certificateQuery.resource]);
  }

  return (
    <FormScreen
      form={form}
      title={t('upload.title')}
      submitLabel={t('upload.submit')}
      successMessage={t('upload.saved')}
      onSubmit={uploadCertificate}
    >
      <PickerField
        label={t('upload.file')}
        hint={t('upload.fileHint')}
        valueText={field.value?.name}
        errorMessage={fieldState.error?.message}
        leading={<Icon name="document-attach-outline" size={18} />}
        onPress={pickCertificateFile}
      />
      <FormPassword
        control={form.control}
        name="password"
        label={t('upload.password')}
        hint={t('upload.passwordHint')}
        maxLength={MAX_PASSWORD_LENGTH}
        inputProps={{ autoComplete: 'off' }}
      />
      <Banner tone="info" icon="lock-closed-outline" message={t('upload.privacy')} />
    </FormScreen>
  );
}
