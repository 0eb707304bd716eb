import { createHash } from 'node:crypto';

/** Creates a pseudo-random generator whose sequence depends only on the string `seed`. */
export function createRandom(seed) {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();

  /** Returns a number in [min, max), using the Mulberry32 algorithm. */
  function nextFloat(min = 0, max = 1) {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  return {
    nextFloat,
    /** Returns a number in [-limit, limit). */
    nextOffset: (limit) => nextFloat(-limit, limit),
    nextBoolean: (probability) => nextFloat() < probability,
    pickItem: (items) => items[Math.floor(nextFloat(0, items.length))],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: nextFloat() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
