import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Tone } from '@/theme';

import type { Scale, ScaleBand } from '../../queries';
import { findBand } from '../../scaleRules';

const SEVERITY_TONES: Record<ScaleBand['severity'], Tone> = {
  low: 'success',
  moderate: 'warning',
  high: 'danger',
};

export function BandChip({ scale, bandId }: { scale: Scale; bandId: string }): ReactNode {
  const band = findBand(scale, bandId);
  return band && <Chip tone={SEVERITY_TONES[band.severity]} icon="pulse" label={band.name} />;
}
