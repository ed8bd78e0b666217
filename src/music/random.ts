/**
 * Returns a number in [0, 1) that depends only on the integer `keys`. Keying randomness by
 * position makes a bar come out the same each time it is planned.
 */
export function getKeyedRandom(...keys: number[]): number {
  let hash = 0;
  for (const key of keys) hash = mixBits(hash + key + 0x9e3779b9);
  return (hash >>> 0) / 2 ** 32;
}

/** MurmurHash3's 32-bit finalizer. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}
