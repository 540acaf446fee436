import { getSessionStyle } from '../sessionStyle';

test('an uncolored exam is solid', () => {
  expect(getSessionStyle('exam', null, 'light')).toEqual({
    fillColor: '#A6311A',
    textColor: '#FFFFFF',
    topLineColor: null,
    pattern: null,
    outline: null,
  });
});

test("a colored exam takes the professor's fill and top line, and keeps an exam outline", () => {
  expect(getSessionStyle('exam', '#2F6FD0', 'light')).toMatchObject({
    fillColor: '#C5D5ED',
    topLineColor: '#2F6FD0',
    outline: 'exam',
  });
});

test('a session of kind "other" has a dashed outline', () => {
  expect(getSessionStyle('other', null, 'dark').outline).toBe('dashed');
});
