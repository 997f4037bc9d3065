/** A repeatable stream of numbers in [0, 1), from a 32-bit xorshift. */
export function seededRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

/** Roughly bell-shaped, with mean 0 and standard deviation 1. */
export const noise = (random) => (random() + random() - 1) * 2.45;

/** The next value of a unit-sized drift that forgets its past over `memoryMs`, at any step size. */
export function drift(random, value, stepMs, memoryMs) {
  const kept = Math.exp(-stepMs / memoryMs);
  return value * kept + Math.sqrt(1 - kept * kept) * noise(random);
}
