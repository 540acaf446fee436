import { countDaysBetween, getYear } from '../../timetable/dates';
import { groupItems } from '../../timetable/groupItems';
import { memoizeByKey } from '../../timetable/memoizeByKey';
import { findMaximum } from '../findMaximum';
import { findNearestYear, getRunSpan, hasWeekendDate, joinSpans, matchesWeekdays, measureProximity } from './runYears';
import { findFullDate, findTitleYear, JANUARY, MARCH } from './yearHints';

// Nearest first. A date falls on each weekday within six years of any year.
const YEAR_DIFFERENCES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6];
const MAX_DAYS_FROM_ISSUE_TO_TERM = 120;

function hasPrintedYear(run) {
  return run.entries.some((entry) => entry.year !== null);
}

/** A run that ends before the first month of an academic year lies in its second calendar year. */
function estimateFromTitle(run, { year, firstMonth }) {
  const lastEntry = run.entries.at(-1);
  return lastEntry.yearOffset === 0 && lastEntry.month < firstMonth ? year + 1 : year;
}

/** True when the title states `year`, and `year` moves every date of `run` off the weekends of `printedYear`. */
function matchesTitleAndWorkweek(run, year, printedYear) {
  if (hasWeekendDate(run, year) || !hasWeekendDate(run, printedYear)) return false;
  const titleYear = findTitleYear(run.sheet);
  return titleYear !== null && estimateFromTitle(run, titleYear) === year && !matchesWeekdays(run, printedYear);
}

/**
 * Returns the start year that most dates of `run` imply. A spreadsheet gives a date typed as '3/9' the year of
 * typing, so the majority proves nothing when all dates have one year, and the year nearer to `today` wins: across
 * December and January, and where the printed weekdays or the title fit an adjacent year.
 */
function choosePrintedYear(run, today) {
  const entries = run.entries.filter((entry) => entry.year !== null);
  const entriesByYear = groupItems(entries, (entry) => entry.year - entry.yearOffset);
  const hasOneYear = entries.every((entry) => entry.year === entries[0].year);
  const countDates = (year) => (hasOneYear ? 0 : entriesByYear.get(year).length);
  const getProximity = (year) => measureProximity(run, year, { start: today, end: today });

  const printedYear = findMaximum([...entriesByYear.keys()], countDates, getProximity);
  const adjacentYears = [printedYear + 1, printedYear - 1].filter(
    (year) => matchesWeekdays(run, year) || matchesTitleAndWorkweek(run, year, printedYear),
  );
  return findMaximum([printedYear, ...adjacentYears], getProximity);
}

function getTermSpan(runs, startYear) {
  return runs
    .slice(1)
    .reduce(
      (span, run) => joinSpans(getRunSpan(run, findNearestYear(run, span)), span),
      getRunSpan(runs[0], startYear),
    );
}

/** Returns the year of `date`, or the year before when that puts `date` inside the term. */
function estimateFromDate(runs, date) {
  const year = getYear(date);
  return getTermSpan(runs, year - 1).end >= date ? year - 1 : year;
}

/** A file that is issued late in a year, after the term's dates in that year, is for the next year. */
function estimateFromFullDate(runs, fullDate) {
  const year = estimateFromDate(runs, fullDate);
  const daysToNextTerm = countDaysBetween(fullDate, getTermSpan(runs, year + 1).start);
  return getTermSpan(runs, year).end < fullDate && daysToNextTerm <= MAX_DAYS_FROM_ISSUE_TO_TERM ? year + 1 : year;
}

/**
 * Returns a year for each run from the title of its sheet, else of the file; or null when no title states a year.
 * A run under the same calendar year as the run before gets null when it may lie in the next year: when both runs have
 * one title, or when it starts in January or February.
 */
function estimateFromTitles(runs, sheets) {
  const getTitleYear = memoizeByKey(findTitleYear);
  const titledSheet = sheets.find(getTitleYear);
  if (!titledSheet) return null;

  const titles = runs.map((run) => getTitleYear(run.sheet) ?? getTitleYear(titledSheet));
  return titles.map((title, index) => {
    const previous = titles[index - 1];
    const repeatsCalendarYear =
      title.firstMonth === JANUARY && previous?.firstMonth === JANUARY && previous.year === title.year;
    const canFollowDecember = title === previous || runs[index].entries[0].month < MARCH;
    return repeatsCalendarYear && canFollowDecember ? null : estimateFromTitle(runs[index], title);
  });
}

/**
 * For a file whose headers have no year: estimates from a full date, else a title, else `today`, preferring an estimate
 * that the printed weekdays fit. `years` has a year for the first run, and may have one for others.
 */
function estimateYears(runs, sheets, today) {
  const fullDate = findFullDate(sheets);
  const statedEstimates = [fullDate && [estimateFromFullDate(runs, fullDate)], estimateFromTitles(runs, sheets)].filter(
    Boolean,
  );
  const estimates = [...statedEstimates, [estimateFromDate(runs, today)]];
  const years = estimates.find((estimate) => matchesWeekdays(runs[0], estimate[0])) ?? estimates[0];
  const isStated = statedEstimates.length > 0 && statedEstimates.every((estimate) => estimate[0] === years[0]);
  return { years, isAssumed: !isStated };
}

function findWeekdayYear(run, estimatedYear) {
  return estimatedYear + (YEAR_DIFFERENCES.find((difference) => matchesWeekdays(run, estimatedYear + difference)) ?? 0);
}

/**
 * Returns `{ startYear, isAssumed }` for each of `runs`.
 * `isAssumed` is true when the file states no year, or when its evidence for the year disagrees.
 */
export function inferYears(runs, sheets, today) {
  const printedYears = runs.map((run) => (hasPrintedYear(run) ? choosePrintedYear(run, today) : null));
  const printedIndex = printedYears.findIndex((year) => year !== null);
  const estimate = printedIndex === -1 ? estimateYears(runs, sheets, today) : { years: [], isAssumed: false };
  let knownSpan = printedIndex === -1 ? null : getRunSpan(runs[printedIndex], printedYears[printedIndex]);

  return runs.map((run, index) => {
    if (printedYears[index] !== null) return { startYear: printedYears[index], isAssumed: false };

    const estimatedYear = estimate.years[index] ?? findNearestYear(run, knownSpan);
    // A date that is far from all others is more likely mistyped than in another year.
    const isIsolatedDate = run.entries.length === 1 && runs.length > 1;
    const startYear = isIsolatedDate ? estimatedYear : findWeekdayYear(run, estimatedYear);
    knownSpan = joinSpans(getRunSpan(run, startYear), knownSpan);
    return { startYear, isAssumed: estimate.isAssumed || startYear !== estimatedYear };
  });
}
