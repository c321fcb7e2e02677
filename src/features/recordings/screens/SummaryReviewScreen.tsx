import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { useSession } from '@/features/scheduling/useSession';
import type { ScreenProps } from '@/routes';
import { useServerQuery } from '@/sync/useServerQuery';

import { ProcessingStatus } from '../components/review/ProcessingStatus';
import { SummaryEditor } from '../components/review/SummaryEditor';
import { UploadConfirmation } from '../components/review/UploadConfirmation';
import { UploadStatus } from '../components/review/UploadStatus';
import { useLocalRecording } from '../local/useRecordingClient';
import { type Recording, recordingQuery } from '../queries';
import { getLocalDisplayState } from '../recordingList';

type UploadedRecordingProps = { recording: Recording; onRefresh: () => Promise<unknown> };

function UploadedRecording({ recording, onRefresh }: UploadedRecordingProps): ReactNode {
  const sessionQuery = useSession(recording.session);
  const session = sessionQuery.data;
  if (!session) {
    return <FallbackScreen query={sessionQuery} />;
  }
  return recording.transcript === '' ? (
    <ProcessingStatus recording={recording} session={session} onRefresh={onRefresh} />
  ) : (
    <SummaryEditor recording={recording} session={session} />
  );
}

/** Follows a recording from the phone to the server, so the draft opens by itself when it arrives. */
export function SummaryReviewScreen({ route: { params } }: ScreenProps<'SummaryReview'>): ReactNode {
  const localRecording = useLocalRecording(params.recordingId);
  const query = useServerQuery(recordingQuery, params.recordingId, { isEnabled: !localRecording });

  if (localRecording) {
    return getLocalDisplayState(localRecording) === 'unconfirmed' ? (
      <UploadConfirmation recording={localRecording} />
    ) : (
      <UploadStatus recording={localRecording} />
    );
  }
  return query.data ? (
    <UploadedRecording recording={query.data} onRefresh={query.refetch} />
  ) : (
    <FallbackScreen query={query} />
  );
}
