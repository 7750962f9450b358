import MiniSearch, { type SearchOptions } from 'minisearch';
import { splitWords } from './normalizeText';

/** Few enough that indexing one chunk fits between two frames. */
const INDEX_CHUNK_SIZE = 50;
const MIN_SELECTIVE_WORD_LENGTH = 3;
/** Each occurs in a large share of names, and the time of an index lookup grows with its number of matches. */
const COMMON_WORDS = ['campground', 'park', 'resort', 'state', 'trail'];

/** `name` and `location` hold normalized words, with a space before each. */
interface NameDocument<Item> {
  id: number;
  item: Item;
  name: string;
  location: string;
  /** The name without spaces, so that "lake view" and "lakeview" find each other. */
  joinedName: string;
}

type FindDocuments<Item> = (text: string, options: SearchOptions) => NameDocument<Item>[];

type NameSearch<Item> = (query: string, limit: number) => Item[];

function isSelective(word: string): boolean {
  return word.length >= MIN_SELECTIVE_WORD_LENGTH && !COMMON_WORDS.some((commonWord) => commonWord.startsWith(word));
}

function getEditDistance(word: string): number {
  if (word.length < 4) return 0;
  return word.length < 6 ? 1 : 2;
}

/** Looks up one word of `words` and checks the others on its matches. Matches in the name come first. */
function findByWords<Item>(findDocuments: FindDocuments<Item>, words: string[]): NameDocument<Item>[] {
  const longestFirst = [...words].sort((first, second) => second.length - first.length);
  const lookupWord = longestFirst.find(isSelective) ?? longestFirst[0] ?? '';
  const wordStarts = words.map((word) => ` ${word}`);
  const hasEveryWord = (text: string) => wordStarts.every((wordStart) => text.includes(wordStart));

  const documents = findDocuments(lookupWord, { fields: ['name', 'location'] }).filter(({ name, location }) =>
    hasEveryWord(name + location),
  );
  return [...documents.filter(({ name }) => hasEveryWord(name)), ...documents];
}

function rankDocuments<Item>(findDocuments: FindDocuments<Item>, query: string, limit: number): NameDocument<Item>[] {
  const words = splitWords(query);
  const prefixMatches = findDocuments(words.join(''), { fields: ['joinedName'] });
  if (prefixMatches.length >= limit) return prefixMatches;

  const matches = [...new Set([...prefixMatches, ...findByWords(findDocuments, words)])];
  if (matches.length > 0) return matches;
  return findDocuments(words.filter(isSelective).join(' '), { fields: ['name', 'location'], fuzzy: getEditDistance });
}

/**
 * Indexes `items` in chunks that leave the JavaScript thread free for typing. The returned search ranks names that start
 * with the query first, then names with its words anywhere, then locations. It allows typos only when nothing matches.
 */
export async function buildNameSearch<Item extends { name: string }>(
  items: Item[],
  getLocation: (item: Item) => string = () => '',
): Promise<NameSearch<Item>> {
  const documents: NameDocument<Item>[] = [];
  const index = new MiniSearch<NameDocument<Item>>({
    fields: ['name', 'joinedName', 'location'],
    tokenize: (text) => text.split(' '),
    searchOptions: { prefix: true, combineWith: 'AND' },
  });

  for (const [id, item] of items.entries()) {
    if (id % INDEX_CHUNK_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    const nameWords = splitWords(item.name);
    const location = ` ${splitWords(getLocation(item)).join(' ')}`;
    const document = { id, item, name: ` ${nameWords.join(' ')}`, joinedName: nameWords.join(''), location };
    documents.push(document);
    index.add(document);
  }

  const findDocuments: FindDocuments<Item> = (text, options) =>
    index.search(text, options).flatMap((match) => documents[match.id] ?? []);
  return (query, limit) =>
    rankDocuments(findDocuments, query, limit)
      .slice(0, limit)
      .map((document) => document.item);
}
