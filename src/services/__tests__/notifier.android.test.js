import { EVENT_TYPE, loadNotifier } from '../../../test/mocks/notifee';

const ALARM_TYPE_SET_AND_ALLOW_WHILE_IDLE = 1;
const IMPORTANCE_HIGH = 4;
const STYLE_BIG_TEXT = 1;

const REMINDER = {
  id: 'exam-2099-03-20',
  fireAt: new Date('2099-03-19T11:00:00Z'),
  title: '내일 <b>두경부</b> & 신경',
  body: '09:00 해부학 <1차>\n13:00 &lt;조직학',
};

async function scheduleReminder(deviceOverrides) {
  const app = loadNotifier(deviceOverrides);
  await app.notifier.schedule(REMINDER);
  const [{ notification, trigger }] = await app.getTriggerNotifications();
  return { ...app, notification, trigger, channel: app.device.channels.get(notification.android.channelId) };
}

test('allows 50 pending reminders', () => {
  expect(loadNotifier().notifier.maxPendingCount).toBe(50);
});

test('uses an inexact alarm that fires while the phone is idle', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger.alarmManager).toEqual({ type: ALARM_TYPE_SET_AND_ALLOW_WHILE_IDLE });
});

test('posts to a high-importance channel with the default sound', async () => {
  const { channel } = await scheduleReminder();

  expect(channel).toMatchObject({ importance: IMPORTANCE_HIGH, sound: 'default' });
});

test('names the channel in the language of the phone', async () => {
  const { channel } = await scheduleReminder({ languageCode: 'ko' });

  expect(channel.name).toBe('시험 전날 알림');
});

test('uses the notification icon', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.android.smallIcon).toBe('notification_icon');
});

test('launches the app on a press', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
});

test('escapes HTML in the title and the body', async () => {
  const { notification } = await scheduleReminder();

  expect(notification).toMatchObject({
    title: '내일 &lt;b&gt;두경부&lt;/b&gt; &amp; 신경',
    body: '09:00 해부학 &lt;1차&gt;<br>13:00 &amp;lt;조직학',
  });
});

test('shows every line of the body when expanded', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.android.style).toEqual({
    type: STYLE_BIG_TEXT,
    text: '09:00 해부학 &lt;1차&gt;<br>13:00 &amp;lt;조직학',
  });
});

test('lists a reminder with its original text as soon as it is scheduled', async () => {
  const { notifier } = loadNotifier();

  await notifier.schedule(REMINDER);

  expect(await notifier.listPending()).toEqual([REMINDER]);
});

test('keeps a reminder that is scheduled directly after cancelAll', async () => {
  const { notifier } = await scheduleReminder();

  await notifier.cancelAll();
  await notifier.schedule({ ...REMINDER, id: 'exam-2099-03-22' });

  expect(await notifier.listPending()).toEqual([{ ...REMINDER, id: 'exam-2099-03-22' }]);
});

test.each([
  [true, 'denied'],
  [false, 'granted'],
])('with areChannelsBlocked %s, reports the permission as %s', async (areChannelsBlocked, expected) => {
  const { notifier } = await scheduleReminder({ areChannelsBlocked });

  expect(await notifier.getPermissionStatus()).toBe(expected);
});

test('reports a press that the headless task received before the listener was added', async () => {
  const { notifier, notification, emitBackgroundEvent } = await scheduleReminder();
  const listener = jest.fn();
  await emitBackgroundEvent(EVENT_TYPE.press, notification);

  notifier.addPressListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
