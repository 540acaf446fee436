import { layoutCellText } from '../cellText';

const THREE_LINE_CELL = { width: 60, height: 50, fontSize: 11 };

test('breaks a long Latin word between syllables', () => {
  const { titleLines } = layoutCellText({ title: 'Pharmacology exam', professor: null }, THREE_LINE_CELL);

  expect(titleLines).toEqual(['Pharma-', 'cology', 'exam']);
});

test('reserves one line for the professor, and leaves the rest of the title on its last line', () => {
  const { titleLines } = layoutCellText(
    { title: '심부전의 병태생리와 약물 치료', professor: '홍길동' },
    THREE_LINE_CELL,
  );

  expect(titleLines).toEqual(['심부전의', '병태생리와 약물 치료']);
});

test('reduces the font size in a narrow cell, so that a syllable is not broken', () => {
  const { titleLines } = layoutCellText({ title: 'Growth', professor: null }, { width: 36, height: 100, fontSize: 13 });

  expect(titleLines).toEqual(['Growth']);
});
