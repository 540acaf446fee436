import { impactAsync } from 'expo-haptics';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

test('plays a light impact', async () => {
  await haptics.playConfirmation();

  expect(impactAsync).toHaveBeenLastCalledWith('light');
});

test('resolves when the phone cannot play it', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  impactAsync.mockRejectedValueOnce(new Error('Haptic.impactAsync is not available'));

  await expect(haptics.playConfirmation()).resolves.toBeUndefined();
});
