import { alignWords, type Alignment } from './align-words.js';
import type { ParsedQuery } from './parse-query.js';
import { isGenericWord, isMisspelledGenericWord } from './vocabulary.js';

/** On the scale of the spelling costs in align-words.ts, where a typo costs 7. */
const COSTS = {
  exactRegion: 0.1,
  town: 0.2,
  reordered: 0.1,
  fuzzyRegion: 1,
  absentGenericWord: 1,
  notAtStart: 2,
  townOnly: 4,
  // Above two typos, or a name would rank higher for lacking the word than for having it.
  absentMisspelledWord: 15,
};
const GENERIC_WORD_WEIGHT = 0.3;

export interface Searchable {
  searchName: string;
  searchTown?: string;
  regions: string[];
}

export interface Score {
  /** 0 when the query is the name, or its first words, as written. */
  cost: number;
  /** The share of the name that the query covers, from 0 to 1. */
  coverage: number;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const listUnalignedWords = (words: string[], alignments: Alignment[]) =>
  words.filter((_word, index) => !alignments.some(({ typed }) => index >= typed.start && index < typed.end));

function calculateCoverage(nameWords: string[], alignments: Alignment[]): number {
  const weights = nameWords.map((word) => (isGenericWord(word) ? GENERIC_WORD_WEIGHT : 1));
  const coveredWeights = alignments.map(
    ({ target, coverage }) => coverage * sum(weights.slice(target.start, target.end)),
  );
  return sum(coveredWeights) / sum(weights);
}

function calculatePositionCost(alignments: Alignment[]): number {
  if (alignments.length === 0) return COSTS.townOnly;
  const starts = alignments.map(({ target }) => target.start);
  const isReordered = starts.some((start, index) => start < (starts[index - 1] ?? 0));
  return (starts.includes(0) ? 0 : COSTS.notAtStart) + (isReordered ? COSTS.reordered : 0);
}

/** Every one of `words` that is not generic must match a word of the name or, failing that, of the town. */
function scoreWords(words: string[], { searchName, searchTown }: Searchable): Score | undefined {
  const nameWords = searchName.split(' ');
  const nameAlignments = alignWords(words, nameWords);
  const remainingWords = listUnalignedWords(words, nameAlignments);
  const townAlignments = searchTown ? alignWords(remainingWords, searchTown.split(' ')) : [];
  const absentWords = listUnalignedWords(remainingWords, townAlignments);
  if (absentWords.length === words.length || !absentWords.every(isGenericWord)) return undefined;

  const cost =
    sum([...nameAlignments, ...townAlignments].map((alignment) => alignment.cost)) +
    calculatePositionCost(nameAlignments) +
    (townAlignments.length > 0 ? COSTS.town : 0) +
    sum(
      absentWords.map((word) => (isMisspelledGenericWord(word) ? COSTS.absentMisspelledWord : COSTS.absentGenericWord)),
    );
  return { cost, coverage: calculateCoverage(nameWords, nameAlignments) };
}

/** Reads the query's last words as part of the name and, where they can be, as a region. Returns the better score. */
function scoreMatch({ words, regionSuffix }: ParsedQuery, candidate: Searchable): Score | undefined {
  const nameScore = scoreWords(words, candidate);
  if (!regionSuffix?.regionCodes.some((code) => candidate.regions.includes(code))) return nameScore;
  const leadingScore = scoreWords(words.slice(0, -regionSuffix.wordCount), candidate);
  if (!leadingScore) return nameScore;
  const cost = leadingScore.cost + (regionSuffix.isExact ? COSTS.exactRegion : COSTS.fuzzyRegion);
  return nameScore && nameScore.cost <= cost ? nameScore : { ...leadingScore, cost };
}

/** Returns the `candidates` that match `query`, each with its score. */
export function scoreCandidates<Candidate extends Searchable>(query: ParsedQuery, candidates: Candidate[]) {
  return candidates.flatMap((candidate) => {
    const score = scoreMatch(query, candidate);
    return score ? [{ candidate, ...score }] : [];
  });
}
