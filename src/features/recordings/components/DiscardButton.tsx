import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleButton } from '@/components/ui/CircleButton';
import type { Session } from '@/features/scheduling/queries';

import { useRecordingDiscard } from '../useRecordingDiscard';

export function DiscardButton({
  recordingId,
  session,
}: {
  recordingId: string;
  session: Session;
}): ReactNode {
  const { t } = useTranslation('recordings');
  const discardRecording = useRecordingDiscard(recordingId, session);
  return <CircleButton icon="trash-outline" label={t('discard.action')} onPress={discardRecording} />;
}
