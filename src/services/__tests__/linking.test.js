import { DeviceEventEmitter, Linking } from 'react-native';
import { linking } from '../linking';

beforeEach(() => {
  Linking.addEventListener.mockImplementation((type, handler) => DeviceEventEmitter.addListener(type, handler));
});

test.each([
  ['blockbell://exams', 'blockbell://exams'],
  [undefined, null],
])('returns the initial URL %s as %s', async (initialUrl, expected) => {
  Linking.getInitialURL.mockResolvedValue(initialUrl);

  expect(await linking.getInitialUrl()).toBe(expected);
});

test('passes each URL to the listener until it unsubscribes', () => {
  const urls = [];
  const unsubscribe = linking.addUrlListener((url) => urls.push(url));

  DeviceEventEmitter.emit('url', { url: 'content://com.example.files/42' });
  unsubscribe();
  DeviceEventEmitter.emit('url', { url: 'blockbell://week' });

  expect(urls).toEqual(['content://com.example.files/42']);
});

test("opens the app's page in the system settings", async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
