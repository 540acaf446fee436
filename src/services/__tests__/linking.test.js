import { DeviceEventEmitter, Linking } from 'react-native';
import { linking } from '../linking';

let mockLatestUrl;

// The native module stores every URL that the app receives, until it is cleared.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL() {
    mockLatestUrl = null;
  },
}));

function deliverUrl(url) {
  mockLatestUrl = url;
  DeviceEventEmitter.emit('url', { url });
}

beforeEach(() => {
  mockLatestUrl = null;
  Linking.addEventListener.mockImplementation((type, handler) => DeviceEventEmitter.addListener(type, handler));
});

test('returns a URL that arrived before any listener only once', async () => {
  deliverUrl('blockbell://exams');

  expect([await linking.getInitialUrl(), await linking.getInitialUrl()]).toEqual(['blockbell://exams', null]);
});

test('does not return a URL that a listener received', async () => {
  const removeListener = linking.addUrlListener(() => {});
  deliverUrl('blockbell://exams');
  removeListener();

  expect(await linking.getInitialUrl()).toBeNull();
});

test('passes each URL to the listener until it is removed', () => {
  const urls = [];
  const removeListener = linking.addUrlListener((url) => urls.push(url));

  deliverUrl('content://com.example.files/42');
  removeListener();
  deliverUrl('blockbell://week');

  expect(urls).toEqual(['content://com.example.files/42']);
});

test("opens the app's page in the system settings", async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
