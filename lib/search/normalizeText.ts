/** Lowercases `text` and removes its accents and apostrophes, so that "Cœur d’Alene" becomes "coeur dalene". */
export function normalizeText(text: string): string {
  const lowercaseText = text.toLowerCase();
  // Most names need nothing more, and normalize() is a native call on Hermes.
  if (/^[a-z0-9 ]*$/.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʻ`]/g, '')
    .replace(/œ/g, 'oe');
}

/** Returns the normalized words of `text`. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
