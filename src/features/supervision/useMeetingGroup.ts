import { useTranslation } from 'react-i18next';

import type { Meeting, SupervisionGroup } from './queries';
import { useGroups } from './useGroups';

/** `label` is the group's name, or says that the meeting is individual. It is empty until the groups load. */
export function useMeetingGroup(meeting: Meeting): { group: SupervisionGroup | undefined; label: string } {
  const { t } = useTranslation('supervision');
  const group = useGroups().data?.find(({ id }) => id === meeting.group);
  return { group, label: meeting.group === null ? t('meetings.individual') : (group?.name ?? '') };
}
