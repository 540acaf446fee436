import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { getLocalDate, getLocalTime, MILLISECONDS_PER_MINUTE } from '../timetable/dates';

/** Calls `listener` at the start of each minute, and returns a function that stops the timer. */
function addMinuteListener(clock, listener) {
  let timeoutId;
  function scheduleTick() {
    const delay = MILLISECONDS_PER_MINUTE - (clock.getNow().getTime() % MILLISECONDS_PER_MINUTE);
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delay);
  }
  scheduleTick();
  return () => clearTimeout(timeoutId);
}

/** Re-renders only when the string from `formatInstant` changes. Timers are suspended in the background. */
function useClockValue(formatInstant) {
  const { clock, appState } = useServices();
  const addClockListener = useCallback(
    (listener) => {
      const removeMinuteListener = addMinuteListener(clock, listener);
      const removeForegroundListener = appState.addForegroundListener(listener);
      return () => {
        removeMinuteListener();
        removeForegroundListener();
      };
    },
    [clock, appState],
  );
  return useSyncExternalStore(addClockListener, () => formatInstant(clock.getNow()));
}

export function useToday() {
  return useClockValue(getLocalDate);
}

export function useCurrentTime() {
  return useClockValue(getLocalTime);
}
