import { countTypos, isPrefixWithTypo } from './typos.js';
import { listSynonyms } from './vocabulary.js';

/** Costs below 1 mark spellings that are as good as exact; they only break ties. */
const COSTS = { respelled: 0.05, finalPrefix: 0.15, innerPrefix: 2, typo: 7, prefixWithTypo: 9 };
const MAX_SPAN_WORD_COUNT = 4;

/** The adjacent words from index `start` up to, not including, `end`. `text` has no spaces. */
interface Span {
  start: number;
  end: number;
  text: string;
}

export interface Alignment {
  typed: Span;
  target: Span;
  cost: number;
  /** The share of `target` that was typed, which is below 1 for a prefix. */
  coverage: number;
}

function listSpans(words: string[]): Span[] {
  const spans: Span[] = [];
  for (let start = 0; start < words.length; start++) {
    let text = '';
    for (let end = start + 1; end <= Math.min(words.length, start + MAX_SPAN_WORD_COUNT); end++) {
      text += words[end - 1];
      spans.push({ start, end, text });
    }
  }
  return spans;
}

const countWords = (span: Span) => span.end - span.start;

const isOverlapping = (first: Span, second: Span) => first.start < second.end && second.start < first.end;

function compareSpans(typed: Span, target: Span, isFinal: boolean): Pick<Alignment, 'cost' | 'coverage'> | undefined {
  const isWordForWord = countWords(typed) === 1 && countWords(target) === 1;
  if (typed.text === target.text) {
    return { cost: countWords(typed) === countWords(target) ? 0 : COSTS.respelled, coverage: 1 };
  }
  if (listSynonyms(typed.text).includes(target.text)) return { cost: COSTS.respelled, coverage: 1 };
  if (countWords(typed) > 1 && countWords(target) > 1) return undefined;

  const prefixCoverage = Math.min(1, typed.text.length / target.text.length);
  if (target.text.startsWith(typed.text)) {
    return { cost: isFinal ? COSTS.finalPrefix : COSTS.innerPrefix, coverage: prefixCoverage };
  }
  const typoCount = countTypos(typed.text, target.text);
  if (typoCount) return { cost: typoCount * COSTS.typo + (isWordForWord ? 0 : 1), coverage: 1 };
  if (isFinal && isWordForWord && isPrefixWithTypo(typed.text, target.text)) {
    return { cost: COSTS.prefixWithTypo, coverage: prefixCoverage };
  }
  return undefined;
}

/**
 * Pairs `typedWords` with `targetWords` in any order, using each word at most once, and returns the pairs in typed
 * order. Cheaper pairs are taken first and, among equally cheap ones, those that explain more of the typed text.
 */
export function alignWords(typedWords: string[], targetWords: string[]): Alignment[] {
  const targetSpans = listSpans(targetWords);
  const candidates: Alignment[] = [];
  for (const typed of listSpans(typedWords)) {
    for (const target of targetSpans) {
      const match = compareSpans(typed, target, typed.end === typedWords.length);
      if (match) candidates.push({ typed, target, ...match });
    }
  }
  candidates.sort(
    (first, second) =>
      Math.floor(first.cost) - Math.floor(second.cost) ||
      second.typed.text.length - first.typed.text.length ||
      first.cost - second.cost ||
      second.coverage - first.coverage,
  );

  const alignments: Alignment[] = [];
  for (const candidate of candidates) {
    const isUsed = alignments.some(
      ({ typed, target }) => isOverlapping(typed, candidate.typed) || isOverlapping(target, candidate.target),
    );
    if (!isUsed) alignments.push(candidate);
  }
  return alignments.sort((first, second) => first.typed.start - second.typed.start);
}
