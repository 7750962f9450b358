import { REGIONS } from '../campgrounds/regions.js';
import { countTypos } from './typos.js';

const COUNTRY_NAMES: Record<string, string[]> = { US: ['us', 'usa', 'unitedstates'], CA: ['canada'] };
/** "district of columbia united states" */
const MAX_SUFFIX_WORD_COUNT = 5;
const MIN_LENGTH_FOR_TYPO = 5;

const regions = REGIONS.map(({ code, name, country }) => {
  const compactName = name.toLowerCase().replaceAll(' ', '');
  const countryNames = COUNTRY_NAMES[country] ?? [];
  const spellings = [code.toLowerCase(), compactName].flatMap((spelling) => [
    spelling,
    ...countryNames.map((countryName) => spelling + countryName),
  ]);
  return { code, compactName, spellings: new Set([...spellings, ...countryNames]) };
});

export interface RegionSuffix {
  wordCount: number;
  regionCodes: string[];
  /** False when the region's name is unfinished or misspelled. */
  isExact: boolean;
}

type RegionTest = (region: (typeof regions)[number], typed: string) => boolean;

const isSpelledExactly: RegionTest = ({ spellings }, typed) => spellings.has(typed);

const isFuzzyMatch: RegionTest = ({ compactName }, typed) =>
  compactName.startsWith(typed) || (typed.length >= MIN_LENGTH_FOR_TYPO && countTypos(typed, compactName) === 1);

/** Finds the longest run of final `words` that can name a state or province. At least one word must precede it. */
export function findRegionSuffix(words: string[]): RegionSuffix | undefined {
  for (const isMatch of [isSpelledExactly, isFuzzyMatch]) {
    for (let wordCount = Math.min(MAX_SUFFIX_WORD_COUNT, words.length - 1); wordCount > 0; wordCount--) {
      const typed = words.slice(-wordCount).join('');
      const regionCodes = regions.filter((region) => isMatch(region, typed)).map(({ code }) => code);
      if (regionCodes.length > 0) return { wordCount, regionCodes, isExact: isMatch === isSpelledExactly };
    }
  }
  return undefined;
}
