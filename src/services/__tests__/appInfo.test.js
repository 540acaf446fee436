import { appInfo } from '../appInfo';

jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.config') }));

test('reads the version and the contact address from app.config.js', () => {
  expect(appInfo).toEqual({
    version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
    contactAddress: expect.stringMatching(/^\S+@\S+$/),
  });
});
