import type { ParsedQuery } from './parse-query.js';

/** The index finds rows that may match; only this many, the most promising, are scored. */
export const CANDIDATE_LIMIT = 40;

export const REGION_CODES = '(SELECT $7::text[])::text[]';
export const FIRST_WORD = '$8::text';

/**
 * Returns conditions on `search_keys` over the parameters of `listCandidateParameters`. `isInRegion` is a condition that
 * compares a row with REGION_CODES.
 *
 * Each value is in a subquery, which hides it from the planner. Seeing a tsquery with many keys, the planner would scan
 * the table, which is several times slower than the index. It also lets a named statement reuse one plan.
 */
export function buildCandidateConditions(isInRegion: string) {
  const matchKeys = (allWordKeys: string, leadingWordKeys: string) =>
    `(search_keys @@ (SELECT ${allWordKeys}::tsquery)
      OR (${isInRegion} AND search_keys @@ (SELECT ${leadingWordKeys}::tsquery)))`;
  return { isExact: matchKeys('$1', '$2'), hasEveryWord: matchKeys('$3', '$4'), isCandidate: matchKeys('$5', '$6') };
}

export function listCandidateParameters({ words, regionSuffix, allWordKeys, leadingWordKeys }: ParsedQuery) {
  return [
    allWordKeys.exact,
    leadingWordKeys?.exact,
    allWordKeys.withTypos,
    leadingWordKeys?.withTypos,
    allWordKeys.essential,
    leadingWordKeys?.essential,
    regionSuffix?.regionCodes ?? [],
    words[0],
  ];
}
