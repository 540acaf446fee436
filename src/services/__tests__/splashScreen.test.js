import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { splashScreen } from '../splashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn(async () => true) }));

test('prevents the automatic hide when the module is imported', () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hides the splash screen on request', () => {
  splashScreen.hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
