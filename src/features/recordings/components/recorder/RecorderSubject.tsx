import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { Pill } from '@/components/ui/Pill';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import { LANGUAGE_OPTIONS } from '@/i18n';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';
import { getYear } from '@/utils/plainDates';
import { splitWords } from '@/utils/text';

import type { LocalRecording } from '../../local/LocalRecordingStore';
import { useRecordingClient } from '../../local/useRecordingClient';

// A longer name would push the timer off a small screen.
const MAX_TITLE_NAME_LENGTH = 24;

/** The patient's name and consent date, and the language that the transcription expects. */
export function RecorderSubject({ recording }: { recording: LocalRecording }): ReactNode {
  const { t } = useTranslation('recordings');
  const { store } = useRecordingClient();
  const { selectOption } = useDialogs();
  const { currentDate } = useAccountCalendar();
  const { name = '', recording_consent_date: consentDate } = usePatient(recording.session.patient).data ?? {};
  const [firstName = '', ...otherNames] = splitWords(name);

  async function selectLanguage(): Promise<void> {
    const language = await selectOption({
      title: t('recorder.language'),
      options: LANGUAGE_OPTIONS,
      selectedValue: recording.language,
    });
    if (language) {
      await store.updateRecording(recording.id, { language });
    }
  }

  return (
    <Column gap="xs" align="center">
      <SplitTitle
        text={[firstName, otherNames.join(' ')]}
        variant={name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
        isCentered
      />
      <Typography variant="secondary" color={consentDate ? 'textSecondary' : 'danger'} isCentered>
        {consentDate
          ? t('recorder.consentDate', {
              date: formatDate(
                consentDate,
                getYear(consentDate) === getYear(currentDate) ? 'dayMonth' : 'long',
              ),
            })
          : t('recorder.consentWithdrawn')}
      </Typography>
      <Pill
        role="button"
        icon="language-outline"
        label={t(`recorder.languages.${recording.language}`)}
        onPress={selectLanguage}
      />
    </Column>
  );
}
