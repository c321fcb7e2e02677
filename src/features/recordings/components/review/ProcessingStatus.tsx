import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/data/SyncBanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { SessionNoteButton } from '@/features/records/components/SessionNoteButton';
import type { Session } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';

import { ProgressSteps } from './ProgressSteps';
import { StatusLayout } from './StatusLayout';
import type { Recording } from '../../queries';
import { type DisplayState, getServerDisplayState, STATE_APPEARANCES } from '../../recordingList';

type StateWithoutDraft = Extract<
  DisplayState,
  'uploading' | 'transcribing' | 'transcription_failed' | 'approved' | 'discarded' | 'no_speech' | 'lost'
>;

type ProcessingStatusProps = { recording: Recording; session: Session; onRefresh: () => Promise<unknown> };

/** A recording on the server, before it has a transcript or after it was closed. */
export function ProcessingStatus({ recording, session, onRefresh }: ProcessingStatusProps): ReactNode {
  const { t } = useTranslation('recordings');
  const navigation = useNavigation();
  const { formatInstant } = useAccountCalendar();
  const state = getServerDisplayState(recording) as StateWithoutDraft;
  const isClosed = recording.state === 'approved' || recording.state === 'discarded';
  const { note: noteId, next_attempt_at: nextAttemptAt } = recording;

  function renderFooter(): ReactNode {
    if (noteId !== null) {
      return (
        <ActionButton
          label={t('status.openNote')}
          onPress={() => navigation.navigate('NoteDetail', { noteId })}
        />
      );
    }
    return isClosed ? (
      <SessionNoteButton session={session} />
    ) : (
      <ActionButton variant="secondary" label={t('status.reviewLater')} onPress={() => navigation.goBack()} />
    );
  }

  return (
    <StatusLayout
      recordingId={recording.id}
      session={session}
      durationMs={recording.duration_seconds * 1000}
      headline={{
        ...STATE_APPEARANCES[state],
        title: t(`status.${state}.title`),
        message: t(`status.${state}.message`),
      }}
      isClosed={isClosed}
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      <SyncBanner />
      {state === 'transcription_failed' && nextAttemptAt !== null && (
        <Banner
          tone="warning"
          icon="refresh"
          message={t('status.nextAttempt', { time: formatInstant(nextAttemptAt) })}
        />
      )}
      {!isClosed && (
        <ProgressSteps
          currentStep={state === 'uploading' ? 'upload' : 'transcription'}
          isWaiting={state !== 'transcribing'}
        />
      )}
    </StatusLayout>
  );
}
