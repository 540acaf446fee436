import { scaleTextStyle } from '../typography';

test.each([
  [{ fontSize: 10, lineHeight: 20 }, 1.5, { fontSize: 15, lineHeight: 30 }],
  [{ fontSize: 10, lineHeight: 20 }, 2, { fontSize: 16, lineHeight: 32 }],
  [{ fontSize: 30, lineHeight: 40 }, 2, { fontSize: 36, lineHeight: 48 }],
])('scales %j at a system font scale of %d to %j', (textStyle, fontScale, expected) => {
  expect(scaleTextStyle(textStyle, fontScale)).toEqual(expected);
});
