import { runAndLogError } from './logError';

/** An obsolete reminder remains when the app is terminated between a write and the rebuild that follows it. */
async function hasObsoleteReminder(notifier, reminders, now) {
  const plannedIds = new Set(reminders.map((reminder) => reminder.id));
  const pendingReminders = await notifier.listPending();
  return pendingReminders.some((pending) => pending.fireAt > now && !plannedIds.has(pending.id));
}

/**
 * Schedules `reminders` by id. Existing notifications are cancelled only when `shouldRebuild` is true or one of them
 * is obsolete, so that a launch does not delete a reminder that is due but not yet delivered.
 */
export async function syncReminders(notifier, reminders, { shouldRebuild, now }) {
  await runAndLogError('notifier.cancelAll', async () => {
    if (shouldRebuild || (await hasObsoleteReminder(notifier, reminders, now))) await notifier.cancelAll();
  });
  for (const reminder of reminders) {
    await runAndLogError(`notifier.schedule with id ${reminder.id}`, () => notifier.schedule(reminder));
  }
}
