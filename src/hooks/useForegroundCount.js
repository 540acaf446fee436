import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Counts returns to the foreground. An effect that depends on the count runs again on each return. */
export function useForegroundCount() {
  const { appState } = useServices();
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(() => appState.addForegroundListener(() => setForegroundCount((count) => count + 1)), [appState]);
  return foregroundCount;
}
