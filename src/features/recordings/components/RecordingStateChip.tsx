import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

import { type DisplayState, STATE_APPEARANCES } from '../recordingList';

export function RecordingStateChip({ state }: { state: DisplayState }): ReactNode {
  const { t } = useTranslation('recordings');
  return <Chip {...STATE_APPEARANCES[state]} label={t(`states.${state}`)} />;
}
