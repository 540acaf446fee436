/** Returns a Map from each `getKey(item)` to its items, in input order. Hermes has no Map.groupBy. */
export function groupItems(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) group.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}
