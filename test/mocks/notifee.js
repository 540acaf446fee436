// Replaces only Notifee's native module, so that its real JavaScript, validators included, runs in the tests.
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const ANDROID_WRITE_DELAY_READ_COUNT = 2;

export const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
export const EVENT_TYPE = { dismissed: 0, press: 1, delivered: 3 };

function createNativeModule(device, platform) {
  const database = new Map();
  let queuedWrites = [];
  let staleReadCount = 0;

  // Android resolves before its database write has run, and does not order the writes. Here the newest runs first.
  function queueWrite(write) {
    if (platform === 'ios') return write();
    queuedWrites.unshift(write);
    staleReadCount = ANDROID_WRITE_DELAY_READ_COUNT;
  }

  function readDatabase() {
    if (staleReadCount > 0) {
      staleReadCount -= 1;
    } else {
      queuedWrites.forEach((write) => write());
      queuedWrites = [];
    }
    return database;
  }

  return {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: async () => ({ authorizationStatus: device.authorizationStatus }),
    async requestPermission() {
      device.authorizationStatus = device.promptResult;
      return { authorizationStatus: device.authorizationStatus };
    },
    createChannel: async (channel) => device.channels.set(channel.id, channel),
    isChannelBlocked: async (channelId) => device.channels.has(channelId) && device.areChannelsBlocked,
    createTriggerNotification: async (notification, trigger) =>
      queueWrite(() => database.set(notification.id, { notification, trigger })),
    async cancelAllNotifications() {
      device.displayedIds = [];
      queueWrite(() => database.clear());
    },
    getTriggerNotificationIds: async () => [...readDatabase().keys()],
    getTriggerNotifications: async () => [...readDatabase().values()],
    async getInitialNotification() {
      const notification = device.initialNotification;
      device.initialNotification = null;
      return notification && { notification };
    },
  };
}

/** Loads a new instance of the notifier service, as an app launch does. */
export function loadNotifier(deviceOverrides = {}) {
  const device = {
    languageCode: 'en',
    authorizationStatus: AUTHORIZATION_STATUS.authorized,
    promptResult: AUTHORIZATION_STATUS.authorized,
    channels: new Map(),
    areChannelsBlocked: false,
    displayedIds: [],
    initialNotification: null,
    ...deviceOverrides,
  };

  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: device.languageCode }] }));
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const headlessTaskProviders = new Map();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((key, taskProvider) => {
    headlessTaskProviders.set(key, taskProvider);
  });
  const nativeModule = createNativeModule(device, Platform.OS);
  NativeModules.NotifeeApiModule = nativeModule;

  return {
    notifier: require('../../src/services/notifier').notifier,
    device,
    getTriggerNotifications: nativeModule.getTriggerNotifications,
    emitForegroundEvent: (type, notification) =>
      DeviceEventEmitter.emit(FOREGROUND_EVENT, { type, detail: { notification } }),
    async emitBackgroundEvent(type, notification) {
      const event = { type, detail: { notification } };
      if (Platform.OS === 'ios') return DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT, event);
      const runTask = headlessTaskProviders.get(FOREGROUND_EVENT)();
      await runTask(event);
    },
  };
}
