import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

import { useRecorderState } from '../../local/useRecordingClient';
import { STATE_APPEARANCES } from '../../recordingList';

/** An interruption shows as paused. */
export function useCaptureAppearance(): { label: string; icon: IconName; tone: Tone } {
  const { t } = useTranslation('recordings');
  const isCapturing = useRecorderState((state) => state.isRecording && !state.isInterrupted);
  return isCapturing
    ? { label: t('states.recording'), ...STATE_APPEARANCES.recording }
    : { label: t('recorder.paused'), icon: 'pause', tone: 'warning' };
}
