import { createBufferedEmitter } from './createEmitter';

export function createFakeNotifier(clock) {
  const pendingById = new Map();
  const pressEmitter = createBufferedEmitter();
  let displayedReminders = [];
  let permissionStatus = 'undetermined';

  return {
    maxPendingCount: 60,
    async requestPermission() {
      if (permissionStatus === 'undetermined') permissionStatus = 'granted';
      return permissionStatus;
    },
    getPermissionStatus: async () => permissionStatus,
    async schedule(reminder) {
      if (reminder.fireAt <= clock.getNow()) throw new Error(`fireAt ${reminder.fireAt.toISOString()} is in the past`);
      pendingById.set(reminder.id, reminder);
    },
    async cancelAll() {
      pendingById.clear();
      displayedReminders = [];
    },
    listPending: async () => [...pendingById.values()],
    addPressListener: pressEmitter.addListener,

    // The methods below simulate the system and the user.
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    deliverDueReminders() {
      const dueReminders = [...pendingById.values()].filter((reminder) => reminder.fireAt <= clock.getNow());
      dueReminders.forEach((reminder) => pendingById.delete(reminder.id));
      displayedReminders.push(...dueReminders);
    },
    listDisplayed: () => displayedReminders,
    pressReminder: pressEmitter.emitEvent,
  };
}
