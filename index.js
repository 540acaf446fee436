import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Pager from 'react-native-pager-view';
import { App } from './src/App';
import { adSlot } from './src/services/adSlot';
import { appInfo } from './src/services/appInfo';
import { appState } from './src/services/appState';
import { clock } from './src/services/clock';
import { filePicker } from './src/services/filePicker';
import { fileStore } from './src/services/fileStore';
import { haptics } from './src/services/haptics';
import { idGenerator } from './src/services/idGenerator';
import { linking } from './src/services/linking';
import { locale } from './src/services/locale';
import { mailComposer } from './src/services/mailComposer';
import { notifier } from './src/services/notifier';
import { registerWidgets } from './src/services/registerWidgets';
import { shareIntake } from './src/services/shareIntake';
import { shareSheet } from './src/services/shareSheet';
import { splashScreen } from './src/services/splashScreen';
import { TimePicker } from './src/services/TimePicker';
import { widgetStore } from './src/services/widgetStore';

const services = {
  adSlot,
  appInfo,
  appState,
  clock,
  filePicker,
  fileStore,
  haptics,
  idGenerator,
  keyValueStore: AsyncStorage,
  linking,
  locale,
  mailComposer,
  notifier,
  Pager,
  shareIntake,
  shareSheet,
  splashScreen,
  TimePicker,
  widgetStore,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
registerWidgets();
