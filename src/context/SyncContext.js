import { createContext, useContext, useState } from 'react';
import { useForegroundCount } from '../hooks/useForegroundCount';
import { useReminderSync } from '../hooks/useReminderSync';
import { useWidgetSync } from '../hooks/useWidgetSync';
import { createTaskQueue } from './createTaskQueue';

const SyncContext = createContext(null);

/** Keeps the reminders and the widgets consistent with the stored data, one run at a time. */
export function SyncProvider({ children }) {
  const [enqueueTask] = useState(createTaskQueue);
  const foregroundCount = useForegroundCount();
  const reminderStatus = useReminderSync(enqueueTask, foregroundCount);
  useWidgetSync(enqueueTask, foregroundCount);

  return <SyncContext value={reminderStatus}>{children}</SyncContext>;
}

/** Returns `{ permissionStatus, pendingReminders, requestPermission }`. `permissionStatus` is null until it is read. */
export function useReminderStatus() {
  return useContext(SyncContext);
}
