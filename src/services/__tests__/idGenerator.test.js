import { idGenerator } from '../idGenerator';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

test('returns a UUID', () => {
  expect(idGenerator.createUuid()).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
});

test('returns a different UUID on each call', () => {
  expect(idGenerator.createUuid()).not.toBe(idGenerator.createUuid());
});
