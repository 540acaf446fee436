const {
  STRINGS_BY_LANGUAGE,
  buildAndroidStrings,
  buildInfoPlistStrings,
  buildIosWidgetStrings,
  getAndroidWidgetKey,
  getIosWidgetKey,
  mapLanguages,
} = require('./locales/nativeStrings');
const { version } = require('./package.json');
const { ACCEPTED_MIME_TYPES, SPREADSHEET_MIME_TYPES } = require('./src/services/spreadsheetTypes');
const { COLORS } = require('./src/theme/tokens');

// The values to set before a release: see docs/releasing.md.
const IDENTIFIER = 'app.blockbell.timetable';
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;
const CONTACT_ADDRESS = 'support@blockbell.example';
const BUILD_NUMBER = 1;

const APP_GROUP = `group.${IDENTIFIER}`;
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const FONT_PATHS = [
  './assets/fonts/Newsreader-SemiBold.ttf',
  './assets/fonts/Pretendard-Bold.otf',
  './assets/fonts/Pretendard-Regular.otf',
  './assets/fonts/Pretendard-SemiBold.otf',
];

const WIDGETS = [
  {
    name: 'CountdownWidget',
    iosFamily: 'systemSmall',
    androidSize: { targetCellWidth: 2, targetCellHeight: 2, minWidth: '110dp', minHeight: '110dp' },
    previewImage: './assets/widgets/countdown.png',
  },
  {
    name: 'TodayWidget',
    iosFamily: 'systemMedium',
    androidSize: { targetCellWidth: 4, targetCellHeight: 2, minWidth: '250dp', minHeight: '110dp' },
    previewImage: './assets/widgets/today.png',
  },
  {
    name: 'WeekWidget',
    iosFamily: 'systemLarge',
    androidSize: { targetCellWidth: 4, targetCellHeight: 4, minWidth: '250dp', minHeight: '250dp' },
    previewImage: './assets/widgets/week.png',
  },
];

const iosWidgets = WIDGETS.map(({ name, iosFamily }) => ({
  name,
  displayName: getIosWidgetKey(name, 'label'),
  description: getIosWidgetKey(name, 'description'),
  ios: { supportedFamilies: [iosFamily], contentMarginsDisabled: true },
}));

const androidWidgets = WIDGETS.map(({ name, androidSize, previewImage }) => ({
  name,
  label: `@string/${getAndroidWidgetKey(name, 'label')}`,
  description: `@string/${getAndroidWidgetKey(name, 'description')}`,
  ...androidSize,
  previewImage,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
}));

const localPlugins = [
  ['./plugins/withAndroidAccentColor', { light: COLORS.light.primary, dark: COLORS.dark.primary }],
  ['./plugins/withAndroidDefaultStrings', buildAndroidStrings(STRINGS_BY_LANGUAGE.en)],
  ['./plugins/withMidnightWidgetUpdates', { widgetNames: WIDGETS.map(({ name }) => name) }],
  './plugins/withLauncherImageProvider',
  ['./plugins/withNotificationIcon', { iconPath: './assets/icons/notification.png' }],
  './plugins/withoutPushEntitlement',
  [
    './plugins/withStringCatalog',
    { targetName: 'ExpoWidgetsTarget', tableName: 'Localizable', tables: mapLanguages(buildIosWidgetStrings) },
  ],
  [
    './plugins/withStringCatalog',
    { targetName: 'ShareExtension', tableName: 'InfoPlist', tables: mapLanguages(buildInfoPlistStrings) },
  ],
];

const libraryPlugins = [
  ['expo-widgets', { bundleIdentifier: `${IDENTIFIER}.widgets`, groupIdentifier: APP_GROUP, widgets: iosWidgets }],
  [
    'expo-share-intent',
    {
      iosAppGroupIdentifier: APP_GROUP,
      iosActivationRules: { NSExtensionActivationSupportsFileWithMaxCount: 1 },
      androidIntentFilters: ACCEPTED_MIME_TYPES,
      androidMultiIntentFilters: ACCEPTED_MIME_TYPES,
    },
  ],
  ['react-native-android-widget', { fonts: FONT_PATHS, widgets: androidWidgets }],
  [
    'expo-build-properties',
    { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
  ],
  ['expo-font', { fonts: FONT_PATHS }],
  ['expo-localization', { supportedLocales: Object.keys(STRINGS_BY_LANGUAGE), supportsRTL: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/icons/splash.png',
      imageWidth: 112,
      backgroundColor: COLORS.light.background,
      dark: { image: './assets/icons/splash-dark.png', backgroundColor: COLORS.dark.background },
    },
  ],
];

module.exports = {
  name: STRINGS_BY_LANGUAGE.en.appName,
  slug: 'blockbell',
  scheme: 'blockbell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.primary,
  icon: './assets/icons/app.png',
  locales: mapLanguages((strings) => ({ ios: buildInfoPlistStrings(strings), android: buildAndroidStrings(strings) })),
  extra: { contactAddress: CONTACT_ADDRESS },
  ios: {
    bundleIdentifier: IDENTIFIER,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: String(BUILD_NUMBER),
    // The widget layouts use containerRelativeFrame.
    deploymentTarget: '17.0',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Excel spreadsheet',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['org.openxmlformats.spreadsheetml.sheet', 'com.microsoft.excel.xls'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: IDENTIFIER,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: COLORS.light.inverse,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: SPREADSHEET_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  // Mods run in reverse order, so the local plugins see the files that the library plugins generated.
  plugins: [...localPlugins, ...libraryPlugins],
};
