import MiniSearch, { type SearchOptions } from 'minisearch';
import { splitWords } from './normalizeText';

/** Few enough that indexing one chunk fits between two frames. */
export const INDEX_CHUNK_SIZE = 50;
const MIN_FUZZY_WORD_LENGTH = 4;

interface NameDocument {
  id: number;
  name: string;
  /** The name without spaces, so that "lake view" and "lakeview" find each other. */
  joinedName: string;
  location: string;
}

export type NameSearch<Item> = (query: string, limit: number) => Item[];

function getEditDistance(word: string): number {
  return word.length < MIN_FUZZY_WORD_LENGTH ? 0 : Math.min(2, Math.floor(word.length / 3));
}

function findIds(index: MiniSearch<NameDocument>, query: string, limit: number): number[] {
  const ids = new Set<number>();
  function addMatches(text: string, options: SearchOptions) {
    if (ids.size >= limit) return;
    index
      .search(text, options)
      .slice(0, limit)
      .forEach((match) => ids.add(match.id));
  }

  addMatches(splitWords(query).join(''), { fields: ['joinedName'] });
  addMatches(query, { fields: ['name'] });
  addMatches(query, { fields: ['name', 'location'] });
  if (ids.size === 0) addMatches(query, { fields: ['name', 'location'], fuzzy: getEditDistance });
  return [...ids].slice(0, limit);
}

/**
 * Indexes `items` in chunks that leave the JavaScript thread free for typing. The returned search ranks names that start
 * with the query first, then names with its words anywhere, then locations. It allows typos only when nothing matches.
 */
export async function buildNameSearch<Item extends { name: string }>(
  items: Item[],
  getLocation: (item: Item) => string = () => '',
): Promise<NameSearch<Item>> {
  const index = new MiniSearch<NameDocument>({
    fields: ['name', 'joinedName', 'location'],
    tokenize: splitWords,
    searchOptions: { prefix: true, combineWith: 'AND' },
  });
  for (let start = 0; start < items.length; start += INDEX_CHUNK_SIZE) {
    await new Promise((resolve) => setTimeout(resolve));
    index.addAll(
      items.slice(start, start + INDEX_CHUNK_SIZE).map((item, offset) => ({
        id: start + offset,
        name: item.name,
        joinedName: splitWords(item.name).join(''),
        location: getLocation(item),
      })),
    );
  }
  return (query, limit) => findIds(index, query, limit).flatMap((id) => items[id] ?? []);
}
