import { createTranslator } from '../../i18n/createTranslator';
import { addDays, createLocalInstant, DAYS_PER_WEEK, getLocalDate } from '../../timetable/dates';
import { sliceSessions } from '../snapshot';
import { createWidgetContext } from '../viewModels/context';
import { buildCountdownViewModel } from '../viewModels/countdown';
import { buildMessageViewModel } from '../viewModels/message';
import { buildTodayViewModel } from '../viewModels/today';
import { buildWeekViewModel, findDisplayedWeek } from '../viewModels/week';
import { hyphenateViewModel } from './hyphenateViewModel';

const FUTURE_DAY_COUNT = 8 * DAYS_PER_WEEK;
const SESSION_BOUNDARY_DAY_COUNT = 3;

/** WidgetKit renders every entry in advance, in an extension that is limited to about 30 MB. */
const MAX_ENTRY_COUNT = 120;

/** A layout cannot read its size, so the row count is chosen for the shortest systemMedium widget, 141 pt high. */
const TODAY_LIST_HEIGHT = 117;

/** Returns `{ date, start }` for today, which starts at `now`, and for each future day, which starts at midnight. */
function listDays(now) {
  const today = getLocalDate(now);
  return Array.from({ length: FUTURE_DAY_COUNT + 1 }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    return { date, start: dayIndex === 0 ? now : createLocalInstant(date) };
  });
}

/** `viewModel` must not contain null, on which UserDefaults raises an exception. Undefined properties are dropped. */
function createEntry(instant, viewModel) {
  return { date: instant, props: hyphenateViewModel(viewModel) };
}

function buildCountdownEntries(context, days) {
  return days.map(({ start }) => createEntry(start, buildCountdownViewModel(context, start)));
}

/** Returns the instants of a day, after its `start`, at which a session starts or ends. */
function listSessionBoundaries({ sessions }, { date, start }) {
  const times = sliceSessions(sessions, date, date).flatMap((session) => [session.startTime, session.endTime]);
  return [...new Set(times)]
    .map((time) => createLocalInstant(date, time))
    .filter((instant) => instant > start && getLocalDate(instant) === date)
    .sort((left, right) => left - right);
}

/** A day has entries for all of its session boundaries or for none, so "Now" never outlasts its session. */
function buildTodayEntries(context, days) {
  let spareEntryCount = MAX_ENTRY_COUNT - days.length - 1;
  return days.flatMap((day, dayIndex) => {
    const boundaries = dayIndex < SESSION_BOUNDARY_DAY_COUNT ? listSessionBoundaries(context.timetable, day) : [];
    spareEntryCount -= boundaries.length;
    const marksRunning = boundaries.length > 0 && spareEntryCount >= 0;
    const options = { listHeight: TODAY_LIST_HEIGHT, marksRunning };
    const instants = marksRunning ? [day.start, ...boundaries] : [day.start];
    return instants.map((instant) => createEntry(instant, buildTodayViewModel(context, instant, options)));
  });
}

/** Has an entry for today and each of the next seven days, and then one for each displayed week. */
function buildWeekEntries(context, days) {
  const dailyDays = days.slice(0, DAYS_PER_WEEK + 1);
  const laterDays = days.slice(dailyDays.length);
  const laterWeeks = laterDays.map(({ date }) => findDisplayedWeek(context.weeks, date));
  const weeklyDays = laterDays.filter((_, index) => index === 0 || laterWeeks[index] !== laterWeeks[index - 1]);
  const buildEntry = ({ start }, options) => createEntry(start, buildWeekViewModel(context, start, options));
  return [
    ...dailyDays.map((day) => buildEntry(day, { isRedrawnDaily: true })),
    ...weeklyDays.map((day) => buildEntry(day, { isRedrawnDaily: false })),
  ];
}

/** Returns `{ date, props }` entries by widget name, from `now` until an entry that asks the user to open the app. */
export function buildTimelines(widgetData, now) {
  const context = createWidgetContext(widgetData);
  const days = listDays(now);
  const expiry = createLocalInstant(addDays(days[0].date, days.length));
  const lastEntry = createEntry(expiry, buildMessageViewModel(context, 'outdated'));
  return {
    CountdownWidget: [...buildCountdownEntries(context, days), lastEntry],
    TodayWidget: [...buildTodayEntries(context, days), lastEntry],
    WeekWidget: [...buildWeekEntries(context, days), lastEntry],
  };
}

/** Returns timelines that hold only the import prompt. */
export function buildEmptyTimelines(language, now) {
  const entries = [createEntry(now, buildMessageViewModel(createTranslator(language), 'noTimetable'))];
  return { CountdownWidget: entries, TodayWidget: entries, WeekWidget: entries };
}
