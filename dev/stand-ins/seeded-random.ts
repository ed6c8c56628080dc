import type { Random } from '@/learning/random';

/** The same numbers for the same seed: a counter, scrambled by multiplying and shifting. */
export function seededRandom(seed: number): Random {
  let counter = Math.imul(seed, 0x632be5ab);
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    const mixed = [0x85ebca6b, 0xc2b2ae35].reduce(
      (bits, odd) => Math.imul(bits ^ (bits >>> 15), odd),
      counter,
    );
    return (mixed >>> 0) / 2 ** 32;
  };
}

export function seededUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}
