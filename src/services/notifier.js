import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createTranslator } from '../i18n/createTranslator';
import { COLORS } from '../theme/tokens';
import { locale } from './locale';

const IS_ANDROID = Platform.OS === 'android';
const CHANNEL_ID = 'exam-reminders';
const SMALL_ICON_NAME = 'notification_icon'; // Added by plugins/withNotificationIcon.js
const DATABASE_WRITE_TIMEOUT_MS = 1000;
const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

const pressListeners = new Set();
const reportedPressKeys = new Set();
let hasUndeliveredPress = false;

/** The press that starts the app can arrive both as an event and as the initial notification. */
function reportPress({ id, data }) {
  const pressKey = `${id} ${data.fireAt}`;
  if (reportedPressKeys.has(pressKey)) return;
  reportedPressKeys.add(pressKey);
  hasUndeliveredPress = pressListeners.size === 0;
  pressListeners.forEach((listener) => listener());
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

// At module scope, because events also arrive while no component is mounted.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

function escapeHtml(text) {
  return text.replace(/[&<>\n]/g, (character) => HTML_ESCAPES[character]);
}

/** Notifee parses Android text as HTML, and only the BIGTEXT style shows more than one line of the body. */
function buildAndroidContent(title, body) {
  return {
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      color: COLORS.light.exam,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    },
  };
}

function buildIosContent(title, body) {
  return { title, body, ios: { sound: 'default' } };
}

/** On an existing channel this updates only the name, which follows the language. */
function createAndroidChannel() {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: createTranslator(locale.getLanguage()).getText('reminder.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/**
 * On Android, Notifee resolves before it has written its database, and it does not order the writes. Without this
 * wait, `listPending` could be stale and `cancelAll` could delete a reminder that is scheduled after it.
 */
async function waitForDatabaseWrite(isWritten) {
  if (!IS_ANDROID) return;
  const deadline = Date.now() + DATABASE_WRITE_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (isWritten(await notifee.getTriggerNotificationIds())) return;
  }
}

async function resolvePermissionStatus({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  const isDenied = authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

export const notifier = {
  maxPendingCount: IS_ANDROID ? 50 : 60,

  async requestPermission() {
    return resolvePermissionStatus(await notifee.requestPermission());
  },

  /** Android never reports 'undetermined': from version 13 on, the status is 'denied' before the first request. */
  async getPermissionStatus() {
    return resolvePermissionStatus(await notifee.getNotificationSettings());
  },

  /** Replaces a pending reminder with the same `id`. Rejects unless the Date `fireAt` is in the future. */
  async schedule({ id, fireAt, title, body }) {
    if (IS_ANDROID) await createAndroidChannel();
    const content = IS_ANDROID ? buildAndroidContent(title, body) : buildIosContent(title, body);
    await notifee.createTriggerNotification(
      { id, ...content, data: { fireAt: fireAt.toISOString(), title, body } },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
        // An inexact alarm needs no permission. Notifee silently drops an exact alarm that has none.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
    await waitForDatabaseWrite((pendingIds) => pendingIds.includes(id));
  },

  /** Removes pending and displayed reminders. */
  async cancelAll() {
    await notifee.cancelAllNotifications();
    await waitForDatabaseWrite((pendingIds) => pendingIds.length === 0);
  },

  async listPending() {
    const triggerNotifications = await notifee.getTriggerNotifications();
    return triggerNotifications.map(({ notification: { id, data } }) => ({
      id,
      fireAt: new Date(data.fireAt),
      title: data.title,
      body: data.body,
    }));
  },

  /** Calls `listener` once per press, including a press that came before it was added. */
  addPressListener(listener) {
    pressListeners.add(listener);
    if (hasUndeliveredPress) {
      hasUndeliveredPress = false;
      listener();
    }
    notifee.getInitialNotification().then((initialPress) => {
      if (initialPress) reportPress(initialPress.notification);
    });
    return () => {
      pressListeners.delete(listener);
    };
  },
};
