export type SeededRandom = {
  /** Returns an integer from 0 up to but excluding `limit`. */
  getInteger: (limit: number) => number;
  getBytes: (byteCount: number) => Uint8Array;
};

/** Returns a SplitMix32 generator, so that one `seed` always produces the same collection. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function getInteger(limit: number): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) % limit;
  }

  return { getInteger, getBytes: (byteCount) => new Uint8Array(byteCount).map(() => getInteger(256)) };
}
