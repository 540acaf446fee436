import { clock } from '../clock';

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-03-19T11:00:00Z') });

  expect(clock.getNow().toISOString()).toBe('2027-03-19T11:00:00.000Z');
});
