import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Column } from '@/components/ui/Stack';
import { useServices } from '@/services/Services';
import { useSyncClient } from '@/sync/SyncClient';
import { useServerQuery } from '@/sync/useServerQuery';

import { RecordingBar } from './components/recorder/RecordingBar';
import { RecordingClient } from './local/RecordingClient';
import { RecordingClientContext } from './local/useRecordingClient';
import { recordingOverviewQuery } from './queries';
import { buildListItems, RecordingListContext } from './recordingList';

/** Keeps the recorder and the uploads running on every screen. */
export function RecordingProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const syncClient = useSyncClient();
  const insets = useSafeAreaInsets();
  const [client] = useState(() => new RecordingClient(services, syncClient));
  const localRecordings = useStore(client.store.state, (state) => state.recordings);
  const minimizedId = useStore(client.recorder.state, (state) =>
    state.isMinimized ? state.recordingId : undefined,
  );
  const overview = useServerQuery(recordingOverviewQuery).data;

  const list = useMemo(
    () => ({
      items: buildListItems(localRecordings, overview?.recordings ?? []),
      isTranscriptionAvailable: overview?.is_transcription_available ?? true,
    }),
    [localRecordings, overview],
  );
  // The bar takes over the status bar's inset, and the screens start under it.
  const screenInsets = useMemo(() => (minimizedId ? { ...insets, top: 0 } : insets), [insets, minimizedId]);

  useEffect(() => {
    void client.startClient();
    return () => void client.stopClient();
  }, [client]);

  return (
    <RecordingClientContext value={client}>
      <RecordingListContext value={list}>
        <Column isFlexible>
          {minimizedId !== undefined && <RecordingBar recordingId={minimizedId} />}
          <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
        </Column>
      </RecordingListContext>
    </RecordingClientContext>
  );
}
