const KEY_PREFIX = 'blockbell:v1:';

// Android writes a value of more than about 2 MB without error, and can then never read it.
const MAX_VALUE_BYTES = 1_800_000;

/** The values of a fresh install. Each is stored as JSON under its own key, so that each write is atomic. */
export const DEFAULT_DATA = {
  timetable: null,
  professorColors: [],
  examOverrides: [],
  settings: { textSize: 'm', showProfessor: true, remindersOn: true, reminderTime: '20:00' },
};

const VALUE_NAMES = Object.keys(DEFAULT_DATA);

const SHAPE_CHECKS = {
  timetable: (value) =>
    value?.importRecord?.weekCount > 0 && [value.sessions, value.exams, value.periods].every(Array.isArray),
  professorColors: Array.isArray,
  examOverrides: Array.isArray,
  settings: (value) => Object.keys(DEFAULT_DATA.settings).every((field) => value?.[field] !== undefined),
};

function getKey(name) {
  return KEY_PREFIX + name;
}

/** Rejects with a SyntaxError when the value is corrupt, and with the store's error when the read fails. */
async function loadValue(keyValueStore, name) {
  const json = await keyValueStore.getItem(getKey(name));
  if (json === null) return DEFAULT_DATA[name];
  const value = JSON.parse(json);
  if (!SHAPE_CHECKS[name](value)) throw new SyntaxError(`the value of key ${getKey(name)} has an invalid shape`);
  return value;
}

export async function loadStoredData(keyValueStore) {
  const entries = await Promise.all(VALUE_NAMES.map(async (name) => [name, await loadValue(keyValueStore, name)]));
  return Object.fromEntries(entries);
}

export function isWithinSizeLimit(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length <= MAX_VALUE_BYTES;
}

export function saveValue(keyValueStore, name, value) {
  return keyValueStore.setItem(getKey(name), JSON.stringify(value));
}

/** Removes the values that can never be parsed. A value whose read fails is kept, because it may be intact. */
export async function removeCorruptValues(keyValueStore) {
  const results = await Promise.allSettled(VALUE_NAMES.map((name) => loadValue(keyValueStore, name)));
  const corruptNames = VALUE_NAMES.filter((_, index) => results[index].reason instanceof SyntaxError);
  // AsyncStorage throws on an empty key list.
  if (corruptNames.length > 0) await keyValueStore.multiRemove(corruptNames.map(getKey));
}

export function clearStoredData(keyValueStore) {
  return keyValueStore.multiRemove(VALUE_NAMES.map(getKey));
}
