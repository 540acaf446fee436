import { Screen } from '../components/common/Screen';
import { AdCard } from '../components/week/AdCard';
import { WeekBrowser } from '../components/week/WeekBrowser';
import { useData } from '../context/DataContext';

/** A widget tap sets `route.params` to `{ date, requestId }`. */
export function WeekScreen({ route }) {
  const { timetable } = useData();
  const { date, requestId } = route.params ?? {};

  return (
    <Screen isTab>
      {/* The pager reads its initial page once, so each import and each widget tap remounts it. */}
      <WeekBrowser key={`${timetable.importRecord.id}:${requestId}`} timetable={timetable} requestedDate={date} />
      <AdCard />
    </Screen>
  );
}
