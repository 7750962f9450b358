const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MIN_PREFIX_LENGTH = 6;

/** The letters that a substitution, an insertion, a deletion and a transposition consume from each word. */
// prettier-ignore
const EDIT_STEPS = [[1, 1], [1, 0], [0, 1], [2, 2]] as const;

/** Returns the Damerau-Levenshtein distance, or a number above `limit`. With `isPrefix`, `word` may go on for free. */
function countEdits(typed: string, word: string, limit: number, isPrefix: boolean): number {
  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index++;
  if (index === typed.length) return isPrefix ? 0 : word.length - index;
  if (limit === 0) return Infinity;

  let editCount = Infinity;
  for (const [typedStep, wordStep] of EDIT_STEPS) {
    if (typedStep === 2 && !(typed[index] === word[index + 1] && typed[index + 1] === word[index])) continue;
    const restCount = countEdits(typed.slice(index + typedStep), word.slice(index + wordStep), limit - 1, isPrefix);
    editCount = Math.min(editCount, 1 + restCount);
  }
  return editCount;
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
