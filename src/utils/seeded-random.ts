export type SeededRandom = {
  /** Returns an integer from 0 up to but excluding `limit`. */
  getInteger: (limit: number) => number;
  getBytes: (byteCount: number) => Uint8Array;
};

/** Returns a SplitMix32 generator, so that one `seed` always produces the same values. */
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

/** Returns the 32-bit FNV-1a hash of `text`, for use as a seed. */
export function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
}
