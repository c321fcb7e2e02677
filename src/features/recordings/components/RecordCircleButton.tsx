import type { ReactNode } from 'react';

import { CircleButton } from '@/components/ui/CircleButton';
import type { Session } from '@/features/scheduling/queries';

import { useRecordingStart } from '../useRecordingStart';

export function RecordCircleButton({ session }: { session: Session }): ReactNode {
  const { label, openRecorder } = useRecordingStart(session);
  return <CircleButton icon="mic" label={label} isPrimary onPress={openRecorder} />;
}
