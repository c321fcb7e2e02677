import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import type { ScreenProps } from '@/routes';
import { useSyncClient } from '@/sync/SyncClient';
import { useServerQuery } from '@/sync/useServerQuery';

import { ConflictForm } from '../components/ConflictForm';
import { getFormulationDraftName } from '../draftNames';
import { conflictingFormulationQuery } from '../queries';
import { FORMULATION_FIELD_NAMES } from '../textFields';
import { editFormulationWrite } from '../writes';

export function FormulationConflictScreen({ route }: ScreenProps<'FormulationConflict'>): ReactNode {
  const { patientId, localText, refusedItemId } = route.params;
  const { outbox, store } = useSyncClient();
  const query = useServerQuery(conflictingFormulationQuery, { id: patientId, routeKey: route.key });

  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  return (
    <ConflictForm
      fieldNames={FORMULATION_FIELD_NAMES}
      localText={localText}
      remoteText={query.data}
      refetchRemoteText={query.refetch}
      saveResolution={async (edit) => {
        await outbox.submitWrite(editFormulationWrite, { patientId, edit }, refusedItemId);
        // With a refused item, a stored draft is a later edit than `localText`.
        if (!refusedItemId) {
          await store.removeEntry('drafts', getFormulationDraftName(patientId));
        }
      }}
    />
  );
}
