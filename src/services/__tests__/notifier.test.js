import { AUTHORIZATION_STATUS, EVENT_TYPE, loadNotifier } from '../../../test/mocks/notifee';

const REMINDER = {
  id: 'exam-2099-03-20',
  fireAt: new Date('2099-03-19T11:00:00Z'),
  title: 'Tomorrow: Head & Neck <2>',
  body: '09:00 Anatomy\n13:00 Histology',
};

function createNotification(fireAt = '2099-03-19T11:00:00.000Z') {
  return { id: 'exam-2099-03-20', data: { fireAt } };
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('permission', () => {
  test.each([
    ['notDetermined', 'undetermined'],
    ['denied', 'denied'],
    ['authorized', 'granted'],
    ['provisional', 'granted'],
  ])('reports the authorization status %s as %s', async (statusName, expected) => {
    const { notifier } = loadNotifier({ authorizationStatus: AUTHORIZATION_STATUS[statusName] });

    expect(await notifier.getPermissionStatus()).toBe(expected);
  });

  test.each([
    ['authorized', 'granted'],
    ['denied', 'denied'],
  ])('reports the prompt result %s as %s', async (statusName, expected) => {
    const { notifier } = loadNotifier({
      authorizationStatus: AUTHORIZATION_STATUS.notDetermined,
      promptResult: AUTHORIZATION_STATUS[statusName],
    });

    expect(await notifier.requestPermission()).toBe(expected);
  });
});

describe('scheduling', () => {
  test('allows 60 pending reminders', () => {
    expect(loadNotifier().notifier.maxPendingCount).toBe(60);
  });

  test('schedules the unescaped text, with the default sound, at fireAt', async () => {
    const { notifier, getTriggerNotifications } = loadNotifier();

    await notifier.schedule(REMINDER);

    expect(await getTriggerNotifications()).toMatchObject([
      {
        notification: {
          title: 'Tomorrow: Head & Neck <2>',
          body: '09:00 Anatomy\n13:00 Histology',
          ios: { sound: 'default' },
        },
        trigger: { timestamp: Date.UTC(2099, 2, 19, 11) },
      },
    ]);
  });

  test('replaces a pending reminder that has the same id', async () => {
    const { notifier } = loadNotifier();
    await notifier.schedule(REMINDER);

    await notifier.schedule({ ...REMINDER, title: 'Tomorrow: Physiology' });

    expect(await notifier.listPending()).toEqual([{ ...REMINDER, title: 'Tomorrow: Physiology' }]);
  });

  test('rejects a fireAt in the past', async () => {
    const { notifier } = loadNotifier();

    await expect(notifier.schedule({ ...REMINDER, fireAt: new Date('2020-03-19T11:00:00Z') })).rejects.toThrow(
      'must be in the future',
    );
  });

  test('cancels pending reminders', async () => {
    const { notifier } = loadNotifier();
    await notifier.schedule(REMINDER);

    await notifier.cancelAll();

    expect(await notifier.listPending()).toEqual([]);
  });

  test('removes displayed reminders when it cancels', async () => {
    const { notifier, device } = loadNotifier({ displayedIds: ['exam-2099-03-20'] });

    await notifier.cancelAll();

    expect(device.displayedIds).toEqual([]);
  });
});

describe('presses', () => {
  const listener = jest.fn();

  beforeEach(() => listener.mockClear());

  test.each(['emitForegroundEvent', 'emitBackgroundEvent'])('reports a press from %s', async (emitterName) => {
    const { notifier, [emitterName]: emitEvent } = loadNotifier();
    notifier.addPressListener(listener);

    await emitEvent(EVENT_TYPE.press, createNotification());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports the press that started the app', async () => {
    const { notifier } = loadNotifier({ initialNotification: createNotification() });

    notifier.addPressListener(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a press once when it arrives as the initial notification and as an event', async () => {
    const { notifier, emitForegroundEvent } = loadNotifier({ initialNotification: createNotification() });
    notifier.addPressListener(listener);
    await flushPromises();

    emitForegroundEvent(EVENT_TYPE.press, createNotification());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a press that came before the listener to the first subscription only', () => {
    const { notifier, emitForegroundEvent } = loadNotifier();
    emitForegroundEvent(EVENT_TYPE.press, createNotification());

    const unsubscribe = notifier.addPressListener(listener);
    unsubscribe();
    notifier.addPressListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a press on a reminder that was scheduled again under the same id', () => {
    const { notifier, emitForegroundEvent } = loadNotifier();
    notifier.addPressListener(listener);

    emitForegroundEvent(EVENT_TYPE.press, createNotification('2099-03-19T11:00:00.000Z'));
    emitForegroundEvent(EVENT_TYPE.press, createNotification('2099-03-19T12:00:00.000Z'));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test.each(['delivered', 'dismissed'])('ignores a %s event', (typeName) => {
    const { notifier, emitForegroundEvent } = loadNotifier();
    notifier.addPressListener(listener);

    emitForegroundEvent(EVENT_TYPE[typeName], createNotification());

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops reporting after unsubscribe', () => {
    const { notifier, emitForegroundEvent } = loadNotifier();
    const unsubscribe = notifier.addPressListener(listener);

    unsubscribe();
    emitForegroundEvent(EVENT_TYPE.press, createNotification());

    expect(listener).not.toHaveBeenCalled();
  });
});
