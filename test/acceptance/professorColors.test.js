import { screen, within } from '@testing-library/react-native';
import { launchWithCells, openTab, pressButton, pressControl } from './appDriver';

const BLUE_FILL = '#C5D5ED';
const LECTURE_FILL = '#F4ECDD';
const CELLS = [
  { date: '2026-03-09', text: 'Diuretics\n(Dr. Kim)' },
  { date: '2026-03-10', text: 'Histology lab\n(Dr. Kim)' },
  { date: '2026-03-11', text: 'PBL: syncope\n(Dr. Kim)' },
  { date: '2026-03-12', text: 'Shock\n(Dr. Yoon)' },
];

function queryCell(name) {
  return within(screen.getByRole('button', { name }));
}

async function openProfessorColors() {
  await openTab('Settings');
  await pressButton(/^Professor Colors/);
}

async function returnToWeek() {
  await pressButton('Close');
  await pressButton('Back');
  await openTab('Week');
}

async function launchAndChooseBlue() {
  await launchWithCells(CELLS);
  await openProfessorColors();
  await pressButton('Dr. Kim, 3 sessions');
  await pressControl('radio', 'Blue');
}

test('blue fills all cells of the professor and no other cell', async () => {
  await launchAndChooseBlue();

  await returnToWeek();

  for (const name of [/Diuretics/, /Histology lab/, /PBL: syncope/]) {
    expect(queryCell(name).getByTestId('session-surface')).toHaveStyle({ backgroundColor: BLUE_FILL });
  }
  expect(queryCell(/Shock/).getByTestId('session-surface')).toHaveStyle({ backgroundColor: LECTURE_FILL });
});

test('a colored practical keeps its hatch and a colored PBL session its dots', async () => {
  await launchAndChooseBlue();

  await returnToWeek();

  expect(queryCell(/Histology lab/).getByTestId('pattern-hatch')).toBeOnTheScreen();
  expect(queryCell(/PBL: syncope/).getByTestId('pattern-dots')).toBeOnTheScreen();
  expect(queryCell(/Diuretics/).queryByTestId(/^pattern-/)).toBeNull();
});

test('"None" clears the color', async () => {
  await launchAndChooseBlue();

  await pressButton('None');

  await returnToWeek();
  expect(queryCell(/Diuretics/).getByTestId('session-surface')).toHaveStyle({ backgroundColor: LECTURE_FILL });
});

test('lists each professor with a session count, the most frequent first', async () => {
  await launchWithCells(CELLS);

  await openProfessorColors();

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^Dr\. / });
  expect(firstRow).toHaveAccessibleName('Dr. Kim, 3 sessions');
  expect(secondRow).toHaveAccessibleName('Dr. Yoon, 1 session');
});

test('"Color this professor" opens the palette of 12 swatches for that professor', async () => {
  await launchWithCells(CELLS);
  await pressButton(/Shock/);

  await pressButton('Color this professor');

  expect(screen.getByRole('heading', { name: 'Dr. Yoon' })).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(12);
});

test('says when the timetable names no professor', async () => {
  await launchWithCells([{ date: '2026-03-09', text: 'Anatomy' }]);

  await openProfessorColors();

  expect(screen.getByText('No professors found in this timetable.')).toBeOnTheScreen();
});
