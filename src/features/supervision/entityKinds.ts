import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

/** Each kind is also the prefix of its translation keys. */
export type EntityKind = 'cases' | 'opinions' | 'groups' | 'meetings';

export const ENTITY_APPEARANCES: Record<EntityKind, { icon: IconName; tone: Tone }> = {
  cases: { icon: 'folder-open-outline', tone: 'warning' },
  opinions: { icon: 'document-text-outline', tone: 'neutral' },
  groups: { icon: 'people-outline', tone: 'success' },
  meetings: { icon: 'calendar-clear-outline', tone: 'info' },
};
