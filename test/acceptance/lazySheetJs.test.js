import { screen } from '@testing-library/react-native';
import { createTimetable } from '../factories/timetable';
import { createServices, launchApp } from './appDriver';

jest.mock('xlsx', () => {
  throw new Error('xlsx was evaluated');
});
// The driver imports these two factories, which need SheetJS.
jest.mock('../factories/gridSheet', () => ({}));
jest.mock('../factories/workbook', () => ({}));

test('a launch with a stored timetable does not evaluate SheetJS', async () => {
  const services = createServices();
  const timetable = createTimetable([{ date: '2026-03-09', title: 'Anatomy' }]);
  await services.keyValueStore.setItem('blockbell:v1:timetable', JSON.stringify(timetable));

  await launchApp(services);

  expect(screen.getByRole('button', { name: /Anatomy/ })).toBeOnTheScreen();
});
