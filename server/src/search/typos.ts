const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MIN_PREFIX_LENGTH = 6;

/** Returns the Damerau-Levenshtein distance, or a number above `limit`. With `isPrefix`, `word` may go on for free. */
function countEdits(typed: string, word: string, limit: number, isPrefix: boolean): number {
  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index++;
  if (index === typed.length) return isPrefix ? 0 : word.length - index;
  if (limit === 0) return Infinity;

  const countAfter = (typedOffset: number, wordOffset: number) =>
    countEdits(typed.slice(index + typedOffset), word.slice(index + wordOffset), limit - 1, isPrefix);
  const isTransposition = typed[index] === word[index + 1] && typed[index + 1] === word[index];
  return (
    1 + Math.min(countAfter(1, 1), countAfter(1, 0), countAfter(0, 1), isTransposition ? countAfter(2, 2) : Infinity)
  );
}

/** Returns the number of typos that turn `word` into `typed`, or undefined when there are too many for its length. */
export function countTypos(typed: string, word: string): number | undefined {
  const length = Math.max(typed.length, word.length);
  const limit = Number(length >= MIN_LENGTH_FOR_ONE_TYPO) + Number(length >= MIN_LENGTH_FOR_TWO_TYPOS);
  // A different number is a different name, not a typo.
  if (Math.abs(typed.length - word.length) > limit || /^\d+$/.test(typed)) return undefined;
  const typoCount = countEdits(typed, word, limit, false);
  return typoCount <= limit ? typoCount : undefined;
}

export function isPrefixWithTypo(typed: string, word: string): boolean {
  return typed.length >= MIN_PREFIX_LENGTH && countEdits(typed, word, 1, true) <= 1;
}
