export function createFakeKeyValueStore() {
  const values = new Map();
  return {
    async getItem(key) {
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiRemove(keys) {
      if (keys.length === 0) throw new Error('multiRemove requires a non-empty array of keys');
      keys.forEach((key) => values.delete(key));
    },
    getAllValues: () => Object.fromEntries(values),
  };
}
