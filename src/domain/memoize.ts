/**
 * Caches the results of `parseText`, which must be pure. The cache is unbounded,
 * so keep the returned function only for the length of one operation.
 */
export function memoizeByText<Result>(
  parseText: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return text => {
    let result = cache.get(text);
    if (result === undefined) {
      result = parseText(text);
      cache.set(text, result);
    }
    return result;
  };
}
