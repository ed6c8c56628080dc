/** Builds each result on first use and returns that same object ever after. */
export function memoize<Ids extends string[], Result>(
  build: (...ids: Ids) => Result,
): (...ids: Ids) => Result {
  const results = new Map<string, Result>();
  const parameterCount = build.length;
  return (...ids) => {
    // Callers such as Array.map pass more arguments than `build` takes.
    const key = parameterCount === 1 ? ids[0]! : ids.slice(0, parameterCount).join();
    let result = results.get(key);
    if (result === undefined) {
      result = build(...ids);
      results.set(key, result);
    }
    return result;
  };
}
