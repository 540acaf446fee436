import { useEffect, useRef, useState } from 'react';
import { useData } from '../context/DataContext';
import { runAndLogError } from '../context/logError';
import { useServices } from '../context/ServicesContext';
import { syncReminders } from '../context/syncReminders';
import { useTranslator } from '../i18n/TranslatorContext';
import { planReminders } from '../timetable/reminderPlan';

/** Rebuilds the reminders when their inputs change, and tops them up on launch, on foreground and after a permission request. */
export function useReminderSync(enqueueTask, foregroundCount) {
  const { notifier, clock } = useServices();
  const { status, timetable, settings } = useData();
  const { remindersOn, reminderTime } = settings;
  const translator = useTranslator();
  const [permissionStatus, setPermissionStatus] = useState(null);
  const [pendingReminders, setPendingReminders] = useState([]);
  const [permissionRequestCount, setPermissionRequestCount] = useState(0);
  const previousInputsRef = useRef(null);
  const exams = timetable && remindersOn ? timetable.exams : null;

  useEffect(() => {
    if (status !== 'ready') return;
    const previousInputs = previousInputsRef.current ?? { exams, reminderTime };
    const shouldRebuild =
      exams === null || exams !== previousInputs.exams || reminderTime !== previousInputs.reminderTime;
    previousInputsRef.current = { exams, reminderTime };

    async function updateReminders() {
      const now = clock.getNow();
      const reminders = planReminders(exams ?? [], {
        reminderTime,
        now,
        maxCount: notifier.maxPendingCount,
        translator,
      });
      await syncReminders(notifier, reminders, { shouldRebuild, now });
      setPermissionStatus(await notifier.getPermissionStatus());
      setPendingReminders(await notifier.listPending());
    }
    enqueueTask(() => runAndLogError('updateReminders', updateReminders));
  }, [status, exams, reminderTime, translator, foregroundCount, permissionRequestCount, notifier, clock, enqueueTask]);

  async function requestPermission() {
    await runAndLogError('notifier.requestPermission', () => notifier.requestPermission());
    setPermissionRequestCount((count) => count + 1);
  }

  return { permissionStatus, pendingReminders, requestPermission };
}
