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
import { useDraftNames } from '@/sync/drafts';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { NotePreview } from './NotePreview';
import { findNewNoteDrafts, getNewNoteDraftName } from '../draftNames';
import { patientNotesQuery } from '../queries';
import { useNoteSearch } from '../useNoteSearch';

export function NotesTab({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { searchWords, query: searchQuery } = useNoteSearch(patient.id, searchText);
  const notesQuery = usePaginatedQuery(patientNotesQuery, patient.id);
  const isSearching = searchWords.length > 0;
  const hasLoadedNotes = Boolean(notesQuery.data?.length) && !notesQuery.hasOnlyUnsentRows;

  const isClosing = patient.archived && !notesQuery.data?.[0]?.is_closing;
  const newNoteParams = { patientId: patient.id, isClosing };
  const newNoteDraftName = getNewNoteDraftName(newNoteParams);
  const draftNames = useDraftNames();
  const hasDraft = draftNames.includes(newNoteDraftName);
  const otherDraftNames = draftNames.filter((name) => name !== newNoteDraftName);
  const [otherDraft] = findNewNoteDrafts(otherDraftNames, patient.id);

  return (
    <>
      <QueryList
        query={isSearching ? searchQuery : notesQuery}
        layout="cards"
        renderRow={(note) => <NotePreview note={note} searchWords={searchWords} />}
        header={
          <>
            <SyncBanner />
            {otherDraft && (
              <Banner
                tone="warning"
                icon="create-outline"
                message={t('notes.unsavedDraft')}
                onPress={() => navigation.navigate('WriteNote', otherDraft)}
              />
            )}
            {(isSearching || hasLoadedNotes) && (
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
        <ActionButton
          icon={hasDraft ? 'create-outline' : 'add'}
          label={hasDraft ? t('common:drafts.continue') : t(isClosing ? 'closing.write' : 'notes.write')}
          onPress={() => navigation.navigate('WriteNote', newNoteParams)}
        />
      </ScreenFooter>
    </>
  );
}
