import ICAL from 'ical.js';

/** Reads iCalendar `text` with an independent parser. */
export function parseCalendarEvents(text) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, startDate, endDate } = new ICAL.Event(component);
    return { uid, sequence, title: summary, start: startDate.toString(), end: endDate.toString() };
  });
}
