import type { ReactNode } from 'react';

import type { Session } from '@/features/scheduling/queries';

import { RecordingStateChip } from './RecordingStateChip';
import { isDiscarded, useSessionRecordings } from '../recordingList';

export function SessionRecordingChip({ session }: { session: Session }): ReactNode {
  const items = useSessionRecordings(session.id);
  const item = items.find((candidate) => !isDiscarded(candidate)) ?? items[0];
  return item && <RecordingStateChip state={item.state} />;
}
