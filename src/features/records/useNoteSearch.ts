import { useEffect, useState } from 'react';

import { type PaginatedQueryResult, usePaginatedQuery } from '@/sync/useServerQuery';
import { normalizeText, splitWords } from '@/utils/text';

import { type Note, noteSearchQuery } from './queries';

const DEBOUNCE_DELAY_MS = 300;

type NoteSearch = {
  /** The normalized words that `query` searches for. Without any, no search is active. */
  searchWords: string[];
  query: PaginatedQueryResult<Note>;
};

export function useNoteSearch(patientId: string, inputText: string): NoteSearch {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setText(inputText.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputText]);

  const query = usePaginatedQuery(noteSearchQuery, { patient: patientId, text }, { isEnabled: text !== '' });
  return { searchWords: splitWords(normalizeText(text)), query };
}
