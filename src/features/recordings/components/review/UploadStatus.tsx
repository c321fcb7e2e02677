import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { translateErrorCode } from '@/api/errorMessages';
import { ActionButton } from '@/components/ui/ActionButton';
import { useOutboxState } from '@/sync/useOutbox';

import { ProgressSteps } from './ProgressSteps';
import { type StatusHeadline, StatusLayout } from './StatusLayout';
import type { LocalRecording } from '../../local/LocalRecordingStore';
import { useRecordingClient } from '../../local/useRecordingClient';
import { getLocalDurationMs, STATE_APPEARANCES } from '../../recordingList';

/** A recording that is being sent, waits for a connection, or could not be sent. */
export function UploadStatus({ recording }: { recording: LocalRecording }): ReactNode {
  const { t } = useTranslation(['recordings', 'common']);
  const navigation = useNavigation();
  const { store, uploader } = useRecordingClient();
  const { progressByRecordingId, failureCount } = useStore(uploader.state);
  const isOutboxBlocked = useOutboxState((state) => !state.isConnected || state.failureCount > 0);
  const isWaiting = isOutboxBlocked || failureCount > 0;
  const { id, errorCode } = recording;

  function buildHeadline(): StatusHeadline {
    if (errorCode !== undefined) {
      const message = translateErrorCode(errorCode) ?? t('common:errors.unknown');
      return { ...STATE_APPEARANCES.upload_failed, title: t('upload.failedTitle'), message };
    }
    return isWaiting
      ? {
          icon: 'cloud-offline-outline',
          tone: 'neutral',
          title: t('upload.waitingTitle'),
          message: t('upload.waitingMessage'),
        }
      : { ...STATE_APPEARANCES.uploading, title: t('upload.title'), message: t('upload.message') };
  }

  return (
    <StatusLayout
      recordingId={id}
      session={recording.session}
      durationMs={getLocalDurationMs(recording)}
      headline={buildHeadline()}
      footer={
        errorCode === undefined ? (
          <ActionButton
            variant="secondary"
            label={t('status.reviewLater')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <ActionButton label={t('common:actions.retry')} onPress={() => store.retryRecording(id)} />
        )
      }
    >
      {errorCode === undefined && (
        <ProgressSteps
          currentStep="upload"
          isWaiting={isWaiting}
          uploadProgress={progressByRecordingId[id] ?? 0}
        />
      )}
    </StatusLayout>
  );
}
