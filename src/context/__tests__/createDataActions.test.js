import { createFakeKeyValueStore } from '../../../test/fakes/keyValueStore';
import { loadStoredData } from '../../storage/storedData';
import { createDataActions } from '../createDataActions';

async function createLoadedActions(keyValueStore) {
  const actions = createDataActions({ keyValueStore }, () => {});
  await actions.loadData();
  return actions;
}

test('two concurrent settings changes are both stored', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const { updateSettings } = await createLoadedActions(keyValueStore);

  await Promise.all([updateSettings({ textSize: 'l' }), updateSettings({ reminderTime: '21:00' })]);

  expect((await loadStoredData(keyValueStore)).settings).toMatchObject({ textSize: 'l', reminderTime: '21:00' });
});

test('a failed change neither blocks the next one nor is stored with it', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const { updateSettings } = await createLoadedActions(keyValueStore);
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

  await Promise.allSettled([updateSettings({ textSize: 'l' }), updateSettings({ reminderTime: '21:00' })]);

  expect((await loadStoredData(keyValueStore)).settings).toMatchObject({ textSize: 'm', reminderTime: '21:00' });
});
