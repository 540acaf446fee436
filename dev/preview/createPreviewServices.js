import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocalDate } from '../../src/timetable/dates';
import { createFakeServices } from '../../test/fakes/services';
import { BrowserPager } from './BrowserPager';
import { BrowserTimePicker } from './BrowserTimePicker';
import { openFileDialog } from './openFileDialog';
import { createPreviewClock } from './previewOptions';

const SAMPLE_ADS = {
  en: { title: 'Pocket Anatomy Atlas', body: '20% off for students this term' },
  ko: { title: '포켓 해부학 아틀라스', body: '이번 학기 학생 20% 할인' },
};

/** Sends the widget data to the workbench, which draws the widgets beside the app. */
function createWorkbenchWidgetStore() {
  async function postWidgetData(widgetData) {
    window.parent.postMessage({ widgetData }, window.location.origin);
  }
  return { publish: postWidgetData, clear: (language) => postWidgetData({ timetable: null, language }) };
}

export function createPreviewServices(options) {
  const { language, ad } = options;
  const clock = createPreviewClock(options);
  const fakeServices = createFakeServices({ clock, language });

  async function pickFile() {
    const file = await openFileDialog(getLocalDate(clock.getNow()));
    return file && fakeServices.fileStore.addExternalFile(file.name, file.bytes);
  }

  // The fake forgets the permission on reload, whereas the timetable persists.
  fakeServices.notifier.setPermissionStatus('granted');

  return {
    ...fakeServices,
    adSlot: { loadAd: async () => (ad === 'on' ? SAMPLE_ADS[language] : null) },
    filePicker: { pickFile },
    idGenerator: { createUuid: () => crypto.randomUUID() },
    keyValueStore: AsyncStorage,
    widgetStore: createWorkbenchWidgetStore(),
    Pager: BrowserPager,
    TimePicker: BrowserTimePicker,
  };
}
