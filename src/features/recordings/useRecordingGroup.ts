import { useOpenRoute } from '@/routes/useOpenRoute';

import { type DisplayState, getItemRoute, useRecordingList } from './recordingList';

const GROUP_STATES: Record<'unsent' | 'drafts', DisplayState[]> = {
  unsent: ['unconfirmed', 'upload_failed'],
  drafts: ['ready', 'summary_failed'],
};

type RecordingGroup = { count: number; openRecordings: () => void };

/** Recordings that wait for the user. `openRecordings` opens the only one, or else their list. */
export function useRecordingGroup(name: keyof typeof GROUP_STATES): RecordingGroup {
  const openRoute = useOpenRoute();
  const items = useRecordingList().items.filter(({ state }) => GROUP_STATES[name].includes(state));
  const [firstItem, secondItem] = items;
  return {
    count: items.length,
    openRecordings: () =>
      openRoute(
        firstItem && !secondItem ? getItemRoute(firstItem) : { name: 'PendingRecordings', params: undefined },
      ),
  };
}
