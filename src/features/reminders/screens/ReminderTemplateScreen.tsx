import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormInput } from '@/components/forms/FormInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { SectionLabel } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';

import { ReminderPreview } from '../components/ReminderPreview';
import { reminderSettingsQuery } from '../queries';
import { updateReminderSettingsWrite } from '../writes';

const MAX_NOTE_LENGTH = 300;

function ReminderTemplateForm({ settings }: { settings: Schemas['ReminderSettings'] }): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const outbox = useOutbox();
  const form = useForm({ defaultValues: { personal_note: settings.personal_note } });
  const personalNote = useWatch({ control: form.control, name: 'personal_note' });
  return (
    <FormScreen
      form={form}
      title={t('template.title')}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      onSubmit={(values) => outbox.submitWrite(updateReminderSettingsWrite, values)}
    >
      {!settings.is_whatsapp_available && (
        <Banner tone="warning" message={t('common:errors.whatsapp_unavailable')} />
      )}
      <Typography color="textSecondary">{t('template.introduction')}</Typography>
      <FormInput
        control={form.control}
        name="personal_note"
        kind="multiline"
        label={t('template.note')}
        hint={t('template.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        isOptional
      />
      <SectionLabel text={t('template.preview')} />
      <ReminderPreview preview={settings.preview} personalNote={personalNote} />
    </FormScreen>
  );
}

export function ReminderTemplateScreen(): ReactNode {
  const query = useServerQuery(reminderSettingsQuery);
  return query.data ? <ReminderTemplateForm settings={query.data} /> : <FallbackScreen query={query} />;
}
