import { createDenseWidgetData, listDates } from '../../../test/widgets/generatedTerms';
import { createWidgetData } from '../../../test/widgets/widgetData';
import { getLocalDate, getLocalTime } from '../../timetable/dates';
import { buildTimelines } from '../ios/timelines';

const NOW = new Date('2026-03-09T08:00');

function listDatesWithRunningSession(entries) {
  const runningEntries = entries.filter(({ props }) => props.rows?.some((row) => row.isRunning));
  return [...new Set(runningEntries.map(({ date }) => getLocalDate(date)))];
}

describe.each(listDates('2026-03-02', 7))('a dense term published on %s', (date) => {
  const timelines = buildTimelines(createDenseWidgetData(), new Date(`${date}T07:00`));

  test.each([
    ['CountdownWidget', 120],
    ['TodayWidget', 120],
    ['WeekWidget', 18],
  ])('%s has at most %d entries', (widgetName, maxEntryCount) => {
    expect(timelines[widgetName].length).toBeLessThanOrEqual(maxEntryCount);
  });

  test('takes less than 300 KB', () => {
    expect(Buffer.byteLength(JSON.stringify(timelines))).toBeLessThan(300_000);
  });

  test('has strictly increasing entry dates', () => {
    const misorderedEntries = Object.values(timelines).flatMap((entries) =>
      entries.filter((entry, index) => index > 0 && entry.date <= entries[index - 1].date),
    );

    expect(misorderedEntries).toEqual([]);
  });
});

test('Today has an entry now and at each later session start and end', () => {
  const widgetData = createWidgetData([{ date: '2026-03-09' }, { date: '2026-03-09', periodStart: 3 }]);

  const { TodayWidget } = buildTimelines(widgetData, new Date('2026-03-09T09:20'));

  expect(TodayWidget.slice(0, 5).map(({ date }) => getLocalTime(date))).toEqual([
    '09:20',
    '09:50',
    '11:00',
    '11:50',
    '00:00',
  ]);
});

test('Today marks the running session for three days', () => {
  const widgetData = createWidgetData(listDates('2026-03-09', 5).map((date) => ({ date })));

  expect(listDatesWithRunningSession(buildTimelines(widgetData, NOW).TodayWidget)).toEqual([
    '2026-03-09',
    '2026-03-10',
    '2026-03-11',
  ]);
});

test('Today marks no running session on a day whose boundaries would exceed 120 entries', () => {
  const sessions = listDates('2026-03-09', 3).flatMap((date) =>
    Array.from({ length: 12 }, (_, index) => ({ date, periodStart: index + 1 })),
  );

  expect(listDatesWithRunningSession(buildTimelines(createWidgetData(sessions), NOW).TodayWidget)).toEqual([
    '2026-03-09',
    '2026-03-10',
  ]);
});

test('Week has a countdown only in the entries that last one day', () => {
  const widgetData = createWidgetData([{ date: '2026-03-09' }, { date: '2026-05-28', kind: 'exam' }]);

  const countdowns = buildTimelines(widgetData, NOW).WeekWidget.flatMap(({ props }) => props.exam?.countdown ?? []);

  expect(countdowns).toEqual(['D-80', 'D-79', 'D-78', 'D-77', 'D-76', 'D-75', 'D-74', 'D-73']);
});

test('Week replaces its last daily entry at the next midnight, and then changes on Sundays', () => {
  const widgetData = createWidgetData([{ date: '2026-03-09' }, { date: '2026-05-28' }]);

  const entryDates = buildTimelines(widgetData, NOW).WeekWidget.map(({ date }) => getLocalDate(date));

  expect(entryDates.slice(7, 11)).toEqual(['2026-03-16', '2026-03-17', '2026-03-22', '2026-03-29']);
});

test('Week has soft hyphens only in the words that can be wider than their cell', () => {
  const widgetData = createWidgetData([{ date: '2026-03-09', title: 'Basic pharmacology' }]);

  const [cell] = buildTimelines(widgetData, NOW).WeekWidget[0].props.grid.cells;

  expect(cell.title.split('\u00AD')).toEqual(['Basic phar', 'ma', 'col', 'o', 'gy']);
});
