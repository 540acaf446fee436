import * as fc from 'fast-check';
import { ImportError } from '../../src/importer/ImportError';
import { parseSheets } from '../../src/importer/parseSheets';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../../src/timetable/dates';
import { createSheet, TODAY } from './sheets';

const VALID_TIME = /^(?:[01]\d|2[0-3]):[0-5]\d$/;
const TEXT_FRAGMENTS = [
  '(',
  ')',
  '[',
  ']',
  '\n',
  ' ',
  '-',
  ':',
  ',',
  '시험',
  '한가람',
  '교수',
  '301호',
  'Kim',
  '점심',
  '월',
  '23:59',
  '24:00',
  '3/9',
];

const joinWith = (separator) => (parts) => parts.join(separator);
const timeArbitrary = fc.tuple(fc.nat(25), fc.constantFrom('00', '30', '59')).map(joinWith(':'));
const timesArbitrary = fc.array(timeArbitrary, { maxLength: 2 }).map(joinWith('-'));
const labelArbitrary = fc.oneof(fc.nat(4), timesArbitrary, fc.tuple(fc.nat(31), timesArbitrary).map(joinWith('교시 ')));
const dateArbitrary = fc.oneof(
  fc.tuple(fc.nat(13), fc.nat(32)).map(joinWith('/')),
  fc.tuple(fc.constantFrom(26, 1900, 2025, 2026, 2028, 2999), fc.nat(13), fc.nat(32)).map(joinWith('-')),
  fc.constantFrom('2/28', '2/29(화)', '3/1', '12/31(수)', '1/1', '31일'),
);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS) }),
  timesArbitrary.map((times) => `${times} 시험`),
);
const valueArbitrary = fc.oneof(textArbitrary, labelArbitrary, dateArbitrary, fc.double());

function createRowArbitrary(firstArbitrary, otherArbitrary) {
  return fc.tuple(firstArbitrary, fc.array(otherArbitrary, { maxLength: 5 })).map((values) => values.flat());
}

const rowArbitrary = fc.oneof(
  createRowArbitrary(valueArbitrary, valueArbitrary),
  createRowArbitrary(textArbitrary, dateArbitrary),
  { arbitrary: createRowArbitrary(labelArbitrary, textArbitrary), weight: 3 },
);
const mergeArbitrary = fc.record({ top: fc.nat(9), left: fc.nat(5), bottom: fc.nat(12), right: fc.nat(6) });
const sheetArbitrary = fc
  .tuple(fc.array(rowArbitrary, { minLength: 3 }), fc.string(), fc.array(mergeArbitrary, { maxLength: 4 }))
  .map(([rows, name, merges]) => ({ ...createSheet(rows, { name }), merges }));

function parseOrRefuse(sheets) {
  try {
    return parseSheets(sheets, { today: TODAY });
  } catch (error) {
    if (error instanceof ImportError) return null;
    throw error;
  }
}

function isSorted(keys) {
  return keys.every((key, index) => index === 0 || keys[index - 1] <= key);
}

function hasValidTimes({ startTime, endTime }) {
  return VALID_TIME.test(startTime) && VALID_TIME.test(endTime) && startTime < endTime;
}

function listViolatedInvariants({ termStart, termEnd, firstWeekIndex, weekCount, warnings, periods, sessions }) {
  const getWeekIndex = (date) =>
    firstWeekIndex + Math.floor(countDaysBetween(getWeekStart(termStart), date) / DAYS_PER_WEEK);
  const getPeriodKey = (weekIndex, period) => weekIndex * 100 + period;
  const periodKeys = periods.map(({ weekIndex, period }) => getPeriodKey(weekIndex, period));
  const invariants = {
    weekCountInRange: weekCount >= 1 && weekCount <= 40,
    termEndInLastWeek: getWeekIndex(termEnd) === firstWeekIndex + weekCount - 1,
    oneWarningPerCode: new Set(warnings.map(({ code }) => code)).size === warnings.length,
    periodsSortedAndUnique: isSorted(periodKeys) && new Set(periodKeys).size === periods.length,
    timesValid: [...periods, ...sessions].every(hasValidTimes),
    hasSessions: sessions.length > 0,
    sessionsSorted: isSorted(sessions.map(({ date, periodStart }) => Date.parse(date) + periodStart)),
    datesInTerm: sessions.every(({ date }) => addDays(date, 0) === date && termStart <= date && date <= termEnd),
    weekIndexesMatchDates: sessions.every(({ date, weekIndex }) => weekIndex === getWeekIndex(date)),
    titlesNotEmpty: sessions.every(({ title }) => title.trim() !== ''),
    periodRangesOrdered: sessions.every(({ periodStart, periodEnd }) => periodStart <= periodEnd),
    periodsListed: sessions.every(({ weekIndex, periodStart, periodEnd }) =>
      [periodStart, periodEnd].every((period) => periodKeys.includes(getPeriodKey(weekIndex, period))),
    ),
  };
  return Object.keys(invariants).filter((name) => !invariants[name]);
}

test('returns a valid timetable or throws an ImportError for arbitrary cell values and merges', () => {
  const property = fc.property(fc.array(sheetArbitrary, { minLength: 1, maxLength: 3 }), (sheets) => {
    const timetable = parseOrRefuse(sheets);
    fc.pre(timetable !== null);

    expect(listViolatedInvariants(timetable)).toEqual([]);
  });

  fc.assert(property, { seed: 20260309, numRuns: 1000 });
});
