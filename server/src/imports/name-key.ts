/** Sources disagree on whether these words are part of a name. */
const GENERIC_WORDS = /\b(the|and|campgrounds?|cg)\b/g;

/** Returns a key that ignores case, accents, punctuation, spacing and generic words. */
export function createNameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(GENERIC_WORDS, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
