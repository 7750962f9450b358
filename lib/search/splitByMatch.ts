import { normalizeText, splitWords } from './normalizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A misspelled query word still marks the start that it shares with a word, from this length. */
const MIN_PARTIAL_MATCH_LENGTH = 4;
const WORD_PATTERN = /([\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*)/u;

/** Returns how many leading characters of `word` match the normalized `term`. */
function measureMatch(word: string, term: string): number {
  let length = 0;
  while (length < word.length && term.startsWith(normalizeText(word.slice(0, length + 1)))) length += 1;
  return length >= MIN_PARTIAL_MATCH_LENGTH || normalizeText(word.slice(0, length)) === term ? length : 0;
}

/** Splits `text` into segments, marking the start of each word that `query` matches. */
export function splitByMatch(text: string, query: string): TextSegment[] {
  const queryWords = splitWords(query);
  const terms = [...queryWords, queryWords.join('')];
  return text
    .split(WORD_PATTERN)
    .flatMap((part) => {
      const matchLength = Math.max(...terms.map((term) => measureMatch(part, term)));
      return [
        { text: part.slice(0, matchLength), isMatch: true },
        { text: part.slice(matchLength), isMatch: false },
      ];
    })
    .filter((segment) => segment.text !== '');
}
