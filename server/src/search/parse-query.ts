import type { Queryable } from '../db/pool.js';
import { findQueryWords, type QueryWord } from './queries.js';
import { findRegionSuffix, type RegionSuffix } from './region-suffix.js';
import { isGenericWord, listSynonyms } from './vocabulary.js';

const MAX_WORD_COUNT = 16;

/** tsquery expressions over `search_keys`, from the narrowest to the widest. */
export interface KeyQueries {
  exact: string;
  withTypos: string;
  /** Also tolerates the absence of generic and one-letter words. */
  essential: string;
}

export interface ParsedQuery {
  /** Folded as names are. */
  words: string[];
  regionSuffix: RegionSuffix | undefined;
  allWordKeys: KeyQueries;
  /** For the words before `regionSuffix`. */
  leadingWordKeys: KeyQueries | undefined;
}

function buildKeyQueries(queryWords: QueryWord[]): KeyQueries {
  const words = queryWords.map(({ word }) => word);
  const terms = queryWords.map(({ word, typoKeys }, index) => {
    const joinWords = (start: number, end: number) => words.slice(Math.max(0, index + start), index + end).join('');
    // The word may be the end of a split word ("lake view"), or part of a phrase with a synonym ("state park").
    const joinedWords = [word, joinWords(-1, 1), joinWords(-2, 1)];
    const synonyms = [...joinedWords, joinWords(0, 2), joinWords(-1, 2), joinWords(0, 3)].flatMap(listSynonyms);
    const prefixes = new Set([...joinedWords, ...synonyms]);
    // Folded words hold only letters and digits, so they need no escaping.
    const exactKeys = [...prefixes].map((prefix) => `'${prefix}':*`);
    return { word, exactKeys, allKeys: [...exactKeys, ...typoKeys.map((key) => `'${key}'`)] };
  });
  const essentialTerms = terms.filter(({ word }) => word.length > 1 && !isGenericWord(word));
  const requireEach = (alternatives: string[][]) => alternatives.map((keys) => `(${keys.join(' | ')})`).join(' & ');
  return {
    exact: requireEach(terms.map((term) => term.exactKeys)),
    withTypos: requireEach(terms.map((term) => term.allKeys)),
    essential: requireEach((essentialTerms.length > 0 ? essentialTerms : terms).map((term) => term.allKeys)),
  };
}

/** Returns undefined when `text` has fewer than two letters or digits. */
export async function parseQuery(db: Queryable, text: string): Promise<ParsedQuery | undefined> {
  const queryWords = (await findQueryWords(db, text)).slice(0, MAX_WORD_COUNT);
  const words = queryWords.map(({ word }) => word);
  if (words.join('').length < 2) return undefined;
  const regionSuffix = findRegionSuffix(words);
  const allWordKeys = buildKeyQueries(queryWords);
  const leadingWordKeys = regionSuffix && buildKeyQueries(queryWords.slice(0, -regionSuffix.wordCount));
  return { words, regionSuffix, allWordKeys, leadingWordKeys };
}
