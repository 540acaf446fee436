/** Returns a version of `computeValue` that runs once for each distinct key. It must not return undefined. */
export function memoizeByKey(computeValue) {
  const valuesByKey = new Map();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = computeValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
