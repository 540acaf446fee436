import { isTemporaryCopy } from '../temporaryCopies';

test('a content URI with an unencoded percent sign is not a temporary copy', () => {
  expect(isTemporaryCopy('content://chat/100%.xlsx')).toBe(false);
});
