import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import type { Patient } from '@/features/patients/queries';
import { usePaginatedQuery, usePendingUpdates } from '@/sync/useServerQuery';

import { NotePreview } from './NotePreview';
import { getNewNoteDraftName, useHasDraft } from '../drafts';
import { type Note, patientNotesQuery } from '../queries';
import { useNoteSearch } from '../useNoteSearch';

const NO_NOTES: Note[] = [];

function WriteNoteButton(params: { patientId: string; isClosing: boolean }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const hasDraft = useHasDraft(getNewNoteDraftName(params));
  const newNoteLabel = t(params.isClosing ? 'closing.write' : 'notes.write');
  return (
    <ActionButton
      icon={hasDraft ? 'create-outline' : 'add'}
      label={hasDraft ? t('drafts.continue') : newNoteLabel}
      onPress={() => navigation.navigate('WriteNote', params)}
    />
  );
}

export function NotesTab({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('records');
  const [searchText, setSearchText] = useState('');
  const { searchWords, query: searchQuery } = useNoteSearch(patient.id, searchText);
  const notesQuery = usePaginatedQuery(patientNotesQuery, patient.id);
  // Notes are not stored on the device, so without the server only those in the outbox can be listed.
  const pendingNotes = usePendingUpdates(patientNotesQuery, patient.id, NO_NOTES);
  const showsOnlyPending = !notesQuery.data && notesQuery.error !== null && pendingNotes.length > 0;
  const notes = showsOnlyPending ? pendingNotes : notesQuery.data;
  const isSearching = searchWords.length > 0;

  return (
    <>
      <QueryList
        query={isSearching ? searchQuery : { ...notesQuery, data: notes }}
        layout="cards"
        renderRow={(note) => <NotePreview note={note} searchWords={searchWords} />}
        header={
          <>
            <SyncBanner />
            {showsOnlyPending && (
              <Banner tone="info" icon="eye-off-outline" message={t('notes.onlyPending')} />
            )}
            {Boolean(notesQuery.data?.length) && (
              <SearchInput placeholder={t('notes.search')} value={searchText} onChange={setSearchText} />
            )}
          </>
        }
        emptyState={
          isSearching ? (
            <EmptyState
              icon="search"
              title={t('notes.noResultsTitle')}
              message={t('notes.noResultsMessage')}
            />
          ) : (
            <EmptyState
              icon="create-outline"
              title={t('notes.emptyTitle')}
              message={t('notes.emptyMessage')}
            />
          )
        }
      />
      <ScreenFooter>
        <WriteNoteButton patientId={patient.id} isClosing={patient.archived && !notes?.[0]?.is_closing} />
      </ScreenFooter>
    </>
  );
}
