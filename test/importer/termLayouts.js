// Writes a term in any supported layout. A term is a list of weeks, `{ dates, sessions }`.
import { utils } from 'xlsx';
import { createTime, getWeekdayIndex } from '../../src/timetable/dates';
import { createDateCell, writeWorkbook } from '../factories/workbook';

export const PERIOD_COUNT = 6;
const LAST_MORNING_PERIOD = 3;
const KOREAN_WEEKDAYS = '월화수목금토일';

export function getPeriodTimes(period) {
  const hours = period + (period > LAST_MORNING_PERIOD ? 9 : 8);
  return { startTime: createTime(hours, 0), endTime: createTime(hours, 50) };
}

function formatDate(date, locale, options) {
  return new Date(date).toLocaleDateString(locale, { timeZone: 'UTC', ...options });
}

export const DATE_STYLES = {
  cell: (date) => createDateCell(date),
  iso: (date) => date,
  korean: (date) => formatDate(date, 'ko', { month: 'long', day: 'numeric' }),
  koreanNumeric: (date) => formatDate(date, 'ko', { month: 'numeric', day: 'numeric', weekday: 'short' }),
  american: (date) => formatDate(date, 'en-US', { month: 'short', day: 'numeric', weekday: 'short' }),
  british: (date) => formatDate(date, 'en-GB'),
};

export const LABEL_STYLES = {
  korean: (period, { startTime, endTime }) => [`${period}교시 ${startTime}~${endTime}`],
  english: (period, { startTime, endTime }) => [`Period ${period}\n${startTime}–${endTime}`],
  timesOnly: (_, { startTime, endTime }) => [`${startTime}-${endTime}`],
  separateColumns: (period, { startTime, endTime }) => [period, startTime, endTime],
};

/** Returns the cells of one grid as `{ row, column, lastRow, value }`. Row 0 is for weekdays and row 1 for dates. */
function listGridCells({ dates, sessions }, { dateStyle, labelStyle, hasWeekdayRow, hasLunchRow }) {
  const getRow = (period) => period + (hasLunchRow && period > LAST_MORNING_PERIOD ? 2 : 1);
  const getLabels = (period) => LABEL_STYLES[labelStyle](period, getPeriodTimes(period));
  const getColumn = (date) => getLabels(1).length + dates.indexOf(date);
  const cells = sessions.map(({ date, periodStart, periodEnd, rawText }) => ({
    row: getRow(periodStart),
    lastRow: getRow(periodEnd),
    column: getColumn(date),
    value: rawText,
  }));
  for (const date of dates) {
    if (hasWeekdayRow) cells.push({ row: 0, column: getColumn(date), value: KOREAN_WEEKDAYS[getWeekdayIndex(date)] });
    cells.push({ row: 1, column: getColumn(date), value: DATE_STYLES[dateStyle](date) });
  }
  for (let period = 1; period <= PERIOD_COUNT; period += 1) {
    cells.push(...getLabels(period).map((value, column) => ({ row: getRow(period), column, value })));
  }
  if (hasLunchRow) cells.push({ row: getRow(LAST_MORNING_PERIOD) + 1, column: 0, value: '점심' });
  return cells;
}

function createSheet(weeks, layout) {
  // No grid has more rows or columns than this.
  const gridSize = 10;
  const rows = [[`${weeks[0].dates[0].slice(0, 4)}년 의학과 시간표`]];
  const merges = [];
  weeks.forEach((week, weekIndex) => {
    const getAddress = (row, column) => {
      const r = layout.margin + row + (layout.arrangement === 'stacked' ? weekIndex * gridSize : 0);
      const c = layout.margin + column + (layout.arrangement === 'sideBySide' ? weekIndex * gridSize : 0);
      return layout.isTransposed ? { r: c, c: r } : { r, c };
    };
    for (const { row, lastRow = row, column, value } of listGridCells(week, layout)) {
      const address = getAddress(row, column);
      rows[address.r] ??= [];
      rows[address.r][address.c] = value;
      if (lastRow > row) merges.push(utils.encode_range(address, getAddress(lastRow, column)));
    }
  });
  return { rows, merges };
}

export function writeTerm(weeks, layout) {
  const weeksBySheet = layout.arrangement === 'onePerSheet' ? weeks.map((week) => [week]) : [weeks];
  return writeWorkbook(
    weeksBySheet.map((sheetWeeks) => createSheet(sheetWeeks, layout)),
    { bookType: layout.bookType },
  );
}
