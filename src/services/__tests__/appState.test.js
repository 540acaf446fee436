import { AppState, DeviceEventEmitter } from 'react-native';
import { appState } from '../appState';

beforeEach(() => {
  AppState.addEventListener.mockImplementation((type, handler) => DeviceEventEmitter.addListener(type, handler));
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('on a change to %s, calls the listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  appState.addForegroundListener(listener);

  DeviceEventEmitter.emit('change', state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('stops calling the listener after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = appState.addForegroundListener(listener);

  unsubscribe();
  DeviceEventEmitter.emit('change', 'active');

  expect(listener).not.toHaveBeenCalled();
});
