import { countTypos } from './typos.js';

/** Spellings with one meaning. A phrase is written without spaces. */
// prettier-ignore
const SYNONYM_GROUPS = [
  'saint st', 'sainte ste', 'fort ft', 'mount mt', 'mountain mtn mt', 'mountains mtns', 'point pt', 'lake lk',
  'creek cr crk ck', 'river riv', 'springs spgs', 'valley vly', 'island isl', 'heights hts', 'junction jct',
  'north n', 'south s', 'east e', 'west w', 'and n', 'road rd', 'highway hwy', 'street st', 'county co cty',
  'national natl', 'park pk', 'recreation rec', 'campground cg', 'trail trl', 'statepark sp', 'staterecreationarea sra',
  'one 1', 'two 2', 'three 3', 'four 4', 'five 5', 'six 6', 'seven 7', 'eight 8', 'nine 9', 'ten 10',
].map((group) => group.split(' '));

/** Words that people add to a name or leave out of it. */
// prettier-ignore
const GENERIC_WORDS = new Set([
  'the', 'and', 'of', 'at', 'in', 'on', 'near', 'rv', 'park', 'resort', 'camp', 'camping', 'campground', 'campgrounds',
  'campsite', 'campsites', 'cg', 'trail', 'trails', 'bike', 'path',
]);

const synonymsByWord = new Map<string, string[]>();
for (const group of SYNONYM_GROUPS) {
  for (const word of group) {
    synonymsByWord.set(word, [...listSynonyms(word), ...group.filter((synonym) => synonym !== word)]);
  }
}

export function listSynonyms(word: string): string[] {
  return synonymsByWord.get(word) ?? [];
}

const isSpelledGenericWord = (word: string) =>
  GENERIC_WORDS.has(word) || (word.startsWith('camp') && 'campground'.startsWith(word));

/** "Campground" is the only generic word that is long enough to be recognized with a typo. */
export function isMisspelledGenericWord(word: string): boolean {
  return !isSpelledGenericWord(word) && countTypos(word, 'campground') !== undefined;
}

export function isGenericWord(word: string): boolean {
  return isSpelledGenericWord(word) || isMisspelledGenericWord(word);
}
