import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useToday } from '../../hooks/useClock';
import { useSheet } from '../../hooks/useSheet';
import { findNearestWeek, isDateInWeek, listWeeks } from '../../timetable/weeks';
import { SessionDetailSheet } from './SessionDetailSheet';
import { TermNotice } from './TermNotice';
import { WeekHeader } from './WeekHeader';
import { WeekPager } from './WeekPager';
import { WeekStrip } from './WeekStrip';

/** Opens on the week nearest to `requestedDate`, or to today when that is absent or, as in a replayed link, past. */
export function WeekBrowser({ timetable, requestedDate }) {
  const today = useToday();
  const sheet = useSheet();
  const weeks = useMemo(() => listWeeks(timetable), [timetable]);
  const currentIndex = weeks.findIndex((week) => isDateInWeek(week, today));
  const initialDate = requestedDate && requestedDate > today ? requestedDate : today;
  const [selectedIndex, setSelectedIndex] = useState(() => weeks.indexOf(findNearestWeek(weeks, initialDate)));
  const pagerRef = useRef(null);
  const previousCurrentIndexRef = useRef(currentIndex);

  const jumpToWeek = useCallback((index) => {
    setSelectedIndex(index);
    pagerRef.current.setPageWithoutAnimation(index);
  }, []);

  // An app that stays in memory over the weekend shows the new week on Monday.
  useEffect(() => {
    if (currentIndex !== previousCurrentIndexRef.current && currentIndex !== -1) jumpToWeek(currentIndex);
    previousCurrentIndexRef.current = currentIndex;
  }, [currentIndex, jumpToWeek]);

  return (
    <>
      <WeekHeader week={weeks[selectedIndex]} exams={timetable.exams} today={today} />
      <WeekStrip
        weeks={weeks}
        selectedIndex={selectedIndex}
        currentIndex={currentIndex}
        today={today}
        onSelect={jumpToWeek}
      />
      {currentIndex === -1 && <TermNotice importRecord={timetable.importRecord} today={today} />}
      <WeekPager
        pagerRef={pagerRef}
        weeks={weeks}
        selectedIndex={selectedIndex}
        onIndexChange={setSelectedIndex}
        onSessionPress={sheet.openSheet}
      />
      <SessionDetailSheet sheet={sheet} />
    </>
  );
}
