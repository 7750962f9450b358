import type { ParsedQuery } from './parse-query.js';

/** The index finds rows that may match; only this many, the most promising, are scored. */
const CANDIDATE_LIMIT = 40;

/**
 * Returns the clauses that every candidate query shares, for a table with `search_keys`. `isInRegion` is an SQL
 * condition that compares a row with the region codes in $7. The parameters are those of `listCandidateParameters`.
 */
export function buildCandidateClauses(isInRegion: string) {
  const matchKeys = (allWords: string, leadingWords: string) =>
    `(search_keys @@ ${allWords}::tsquery OR ($7::text[] <> '{}' AND search_keys @@ ${leadingWords}::tsquery AND ${isInRegion}))`;
  return {
    isExact: matchKeys('$1', '$2'),
    hasEveryWord: matchKeys('$3', '$4'),
    isCandidate: matchKeys('$5', '$6'),
    firstWord: '$8::text',
    limit: CANDIDATE_LIMIT,
  };
}

export function listCandidateParameters({ words, regionSuffix, allWordKeys, leadingWordKeys }: ParsedQuery) {
  return [
    allWordKeys.exact,
    leadingWordKeys.exact,
    allWordKeys.withTypos,
    leadingWordKeys.withTypos,
    allWordKeys.essential,
    leadingWordKeys.essential,
    regionSuffix?.regionCodes ?? [],
    words[0],
  ];
}
