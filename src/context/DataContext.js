import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { applyExamOverrides } from '../timetable/examOverrides';
import { createDataActions } from './createDataActions';
import { INITIAL_STATE } from './dataReducer';
import { useServices } from './ServicesContext';

const DataContext = createContext(null);

export function DataProvider({ children }) {
  const services = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const [actions] = useState(() => createDataActions(services, setState));

  useEffect(() => {
    actions.loadData();
  }, [actions]);

  const timetable = useMemo(
    () => state.timetable && applyExamOverrides(state.timetable, state.examOverrides),
    [state.timetable, state.examOverrides],
  );
  const value = useMemo(() => ({ ...state, timetable, ...actions }), [state, timetable, actions]);

  return <DataContext value={value}>{children}</DataContext>;
}

/** Returns the load `status`, the stored values and their actions. `timetable` has the exam overrides applied. */
export function useData() {
  return useContext(DataContext);
}
