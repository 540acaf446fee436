import { createEmitter } from './createEmitter';
import { createFakeFileStore } from './fileStore';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeNotifier } from './notifier';
import { FakePager } from './Pager';
import { createFakeShareIntake } from './shareIntake';
import { createFakeWidgetStore } from './widgetStore';

function createFakeAppState() {
  const emitter = createEmitter();
  return { addForegroundListener: emitter.addListener, enterForeground: emitter.emitEvent };
}

function createFakeLinking() {
  const emitter = createEmitter();
  return {
    getInitialUrl: async () => null,
    addUrlListener: emitter.addListener,
    async openSettings() {},
    openUrl: emitter.emitEvent,
  };
}

function createFakeIdGenerator() {
  let idCount = 0;
  return { createUuid: () => `uuid-${++idCount}` };
}

/** Returns every service of App except `TimePicker`. A test observes or fails a call with jest.spyOn. */
export function createFakeServices({ clock, language }) {
  return {
    adSlot: { loadAd: async () => null },
    appInfo: { version: '1.0.0', contactAddress: 'support@blockbell.example' },
    appState: createFakeAppState(),
    clock,
    filePicker: { pickFile: async () => null },
    fileStore: createFakeFileStore(),
    haptics: { playConfirmation() {} },
    idGenerator: createFakeIdGenerator(),
    keyValueStore: createFakeKeyValueStore(),
    linking: createFakeLinking(),
    locale: { getLanguage: () => language },
    mailComposer: { async composeMail() {} },
    notifier: createFakeNotifier(clock),
    shareIntake: createFakeShareIntake(),
    shareSheet: { async shareCalendarFile() {} },
    splashScreen: { hide() {} },
    widgetStore: createFakeWidgetStore(),
    Pager: FakePager,
  };
}
