import { normalizeText, splitWords } from '@/utils/text';

const LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 60;

export type ExcerptWord = { text: string; isMatch: boolean };

/** `searchWords` are normalized. */
export function matchesAnyWord(text: string, searchWords: string[]): boolean {
  return searchWords.some((searchWord) => normalizeText(text).includes(searchWord));
}

/** Returns enough of `text` to fill a card, starting just before its first match. */
export function buildExcerpt(text: string, searchWords: string[]): ExcerptWord[] {
  const words = splitWords(text);
  const matchIndex = words.findIndex((word) => matchesAnyWord(word, searchWords));
  const startIndex = Math.max(matchIndex - LEADING_WORD_COUNT, 0);
  const excerpt = words
    .slice(startIndex, startIndex + EXCERPT_WORD_COUNT)
    .map((word) => ({ text: word, isMatch: matchesAnyWord(word, searchWords) }));
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...excerpt] : excerpt;
}
