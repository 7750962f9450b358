const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** The stored values, for tests to inspect or corrupt. */
export const storedValues = new Map<string, string>();

let remainingWriteCount = Infinity;

/** Lets `writeCount` more writes succeed, and rejects every later one. */
export function failWritesAfter(writeCount: number) {
  remainingWriteCount = writeCount;
}

export function resetStorage() {
  storedValues.clear();
  remainingWriteCount = Infinity;
}

function countWrite() {
  if (remainingWriteCount <= 0) throw new Error('database or disk is full');
  remainingWriteCount -= 1;
}

function readValue(key: string) {
  const value = storedValues.get(key) ?? null;
  if (value && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) throw new Error('Row too big for CursorWindow');
  return value;
}

export default {
  getItem: async (key: string) => readValue(key),
  multiGet: async (keys: string[]) => keys.map((key) => [key, readValue(key)]),
  getAllKeys: async () => [...storedValues.keys()],
  async setItem(key: string, value: string) {
    countWrite();
    storedValues.set(key, value);
  },
  async removeItem(key: string) {
    countWrite();
    storedValues.delete(key);
  },
  async multiRemove(keys: string[]) {
    countWrite();
    keys.forEach((key) => storedValues.delete(key));
  },
};
