import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Returns a deterministic generator: one `seed` always gives the same sequence. */
export function createRandom(seed: string) {
  let callCount = 0;
  const nextDigest = () => createHash('sha256').update(`${seed}:${callCount++}`).digest();

  /** Returns a number from `min` (inclusive) to `max` (exclusive). */
  const nextNumber = (min = 0, max = 1) => min + (nextDigest().readUInt32BE() / 2 ** 32) * (max - min);

  /** Returns an integer from `min` to `max`, both inclusive. */
  const nextInteger = (min: number, max: number) => Math.floor(nextNumber(min, max + 1));

  const nextBoolean = (probability: number) => nextNumber() < probability;

  function nextUuid(): string {
    return nextDigest()
      .toString('hex')
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('pickItem: items is empty');
    return item;
  }

  /** Returns `count` distinct entries of `items` in random order. */
  function pickItems<Item>(items: readonly Item[], count: number): Item[] {
    return items
      .map((item) => ({ item, sortKey: nextNumber() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .slice(0, count)
      .map(({ item }) => item);
  }

  return { nextNumber, nextInteger, nextBoolean, nextUuid, pickItem, pickItems };
}
