/** Like `Math.random`, but handed in so that tests can seed it. */
export type Random = () => number;

/** A whole number from `min` to `max`, both included. */
export function randomInt(min: number, max: number, random: Random): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pick<T>(
  items: readonly T[],
  random: Random,
  weightOf: (item: T) => number = () => 1,
): T {
  let remaining = random() * items.reduce((sum, item) => sum + weightOf(item), 0);
  const picked = items.find((item) => (remaining -= weightOf(item)) < 0) ?? items.at(-1);
  if (picked === undefined) throw new Error('There is nothing to pick from.');
  return picked;
}

export function shuffle<T>(items: readonly T[], random: Random): T[] {
  return items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

/** The items that pass the test, or all of them if none does. */
export function preferring<T>(items: readonly T[], test: (item: T) => boolean): readonly T[] {
  const passing = items.filter(test);
  return passing.length > 0 ? passing : items;
}
