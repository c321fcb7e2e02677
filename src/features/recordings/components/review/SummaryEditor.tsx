import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import { NoteFields } from '@/features/records/components/NoteFields';
import type { NoteTexts } from '@/features/records/noteTexts';
import { useSessionCompletion } from '@/features/records/useSessionCompletion';
import type { Session } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useStoredDraft } from '@/sync/useStoredDraft';
import { SPACING } from '@/theme';
import { joinDetails } from '@/utils/text';

import { SummaryNotice } from './SummaryNotice';
import { formatDuration } from '../../durations';
import type { Recording } from '../../queries';
import { getDraftName, type SummaryDraft, useSummaryForm } from '../../useSummaryForm';
import { approveSummaryWrite } from '../../writes';
import { DiscardButton } from '../DiscardButton';

const VIEW_NAMES = ['summary', 'transcript'] as const;

type ViewName = (typeof VIEW_NAMES)[number];
type SummaryEditorProps = { recording: Recording; session: Session };

function Transcript({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('recordings');
  return (
    <Card gap="md">
      <Typography variant="secondary">
        {t('review.transcriptNotice', { duration: formatDuration(recording.duration_seconds * 1000) })}
      </Typography>
      <DottedSeparator />
      {recording.transcript.split('\n\n').map((paragraph, index) => (
        <Typography key={index} selectable>
          {paragraph}
        </Typography>
      ))}
    </Card>
  );
}

function SummaryForm({ recording, session, draft }: SummaryEditorProps & { draft: SummaryDraft }): ReactNode {
  const { t } = useTranslation('recordings');
  const navigation = useNavigation();
  const outbox = useOutbox();
  const completeSession = useSessionCompletion();
  const { formatInstant } = useAccountCalendar();
  const patient = usePatient(session.patient).data;
  const form = useSummaryForm(draft, recording.summary);
  const [viewName, setViewName] = useState<ViewName>('summary');

  function selectView(name: ViewName): void {
    Keyboard.dismiss();
    setViewName(name);
  }

  async function approveSummary(texts: NoteTexts): Promise<void> {
    await outbox.queueWrite(approveSummaryWrite, {
      recordingId: recording.id,
      sessionId: session.id,
      patientId: session.patient,
      texts,
    });
    // The queued write closes the recording and unmounts this form, so the form cannot leave by itself.
    navigation.goBack();
    await draft.removeValues();
    await completeSession(session);
  }

  return (
    <FormScreen
      form={form}
      title={t('review.title')}
      exit="back"
      keepsDraft
      submitIcon="checkmark"
      submitLabel={t('review.approve')}
      onSubmit={approveSummary}
      onSubmitted={() => undefined}
      headerButtons={<DiscardButton recordingId={recording.id} session={session} />}
      toolbar={
        <View style={styles.toolbar}>
          <SegmentedControl
            label={t('review.view')}
            options={VIEW_NAMES.map((name) => ({ value: name, label: t(`review.${name}`) }))}
            value={viewName}
            onChange={selectView}
          />
        </View>
      }
    >
      <Typography variant="control" color="textSecondary" isCentered>
        {joinDetails(patient?.name, formatInstant(session.start))}
      </Typography>
      {viewName === 'transcript' && <Transcript recording={recording} />}
      {/* Hidden fields stay mounted, so they are validated from either view. */}
      <Column gap="md" style={viewName !== 'summary' && styles.hidden}>
        <SummaryNotice recording={recording} />
        <NoteFields control={form.control} />
      </Column>
    </FormScreen>
  );
}

/** The transcript and the four editable fields. */
export function SummaryEditor({ recording, session }: SummaryEditorProps): ReactNode {
  const draft = useStoredDraft<Partial<NoteTexts>>(getDraftName(recording.id, session));
  return draft ? (
    <SummaryForm recording={recording} session={session} draft={draft} />
  ) : (
    <Screen glow="warm">{null}</Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  hidden: { display: 'none' },
});
