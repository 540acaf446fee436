/** Returns a version of the one-parameter function `computeValue` that runs once for each distinct argument. */
export function memoize(computeValue) {
  const valuesByKey = new Map();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key);
  };
}
