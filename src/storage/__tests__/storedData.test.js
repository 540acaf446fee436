import { createFakeKeyValueStore } from '../../../test/fakes/keyValueStore';
import { isWithinSizeLimit, loadStoredData, removeCorruptValues } from '../storedData';

test('loads the defaults on a fresh install', async () => {
  expect(await loadStoredData(createFakeKeyValueStore())).toEqual({
    timetable: null,
    professorColors: [],
    examOverrides: [],
    settings: { textSize: 'm', showProfessor: true, remindersOn: true, reminderTime: '20:00' },
  });
});

test.each([
  ['timetable', ''],
  ['timetable', 'null'],
  ['timetable', '{"importRecord":{"weekCount":1}}'],
  ['professorColors', '{}'],
  ['settings', '{"textSize":"m"}'],
])('rejects when the %s value is %j', async (name, json) => {
  const keyValueStore = createFakeKeyValueStore();
  await keyValueStore.setItem(`blockbell:v1:${name}`, json);

  await expect(loadStoredData(keyValueStore)).rejects.toThrow(SyntaxError);
});

test('removeCorruptValues keeps a value whose read fails', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await keyValueStore.setItem('blockbell:v1:professorColors', '[]');
  jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('database is locked'));

  await removeCorruptValues(keyValueStore);

  expect(keyValueStore.getAllValues()).toEqual({ 'blockbell:v1:professorColors': '[]' });
});

test.each([
  ['a', true],
  ['가', false],
])('the size limit counts UTF-8 bytes: 700,000 times %j fits: %p', (character, expected) => {
  expect(isWithinSizeLimit(character.repeat(700_000))).toBe(expected);
});
