const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const JAVA_FILE = {
  sourcePath: 'plugins/android/LauncherImageProvider.java',
  targetPath: 'java/app/blockbell/widgets/LauncherImageProvider.java',
};

const PROVIDER_ATTRIBUTES = [
  { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' },
  {
    'android:name': 'app.blockbell.widgets.LauncherImageProvider',
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'true',
  },
];

const HOME_CATEGORY = 'android.intent.category.HOME';

function replaceProvider(application) {
  const replacedNames = PROVIDER_ATTRIBUTES.map((attributes) => attributes['android:name']);
  const otherProviders = (application.provider ?? []).filter(({ $ }) => !replacedNames.includes($['android:name']));
  application.provider = [...otherProviders, ...PROVIDER_ATTRIBUTES.map((attributes) => ({ $: attributes }))];
}

/** From Android 11 on, PackageManager returns only the apps that match a declared query. */
function addLauncherQuery(queries) {
  if (queries.intent.some((intent) => intent.category?.[0].$['android:name'] === HOME_CATEGORY)) return;
  queries.intent.push({
    action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
    category: [{ $: { 'android:name': HOME_CATEGORY } }],
  });
}

function withProviderManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    replaceProvider(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults));
    addLauncherQuery(modConfig.modResults.manifest.queries[0]);
    return modConfig;
  });
}

/** Replaces the image provider of react-native-android-widget, which lets any app read the rendered widgets. */
module.exports = function withLauncherImageProvider(config) {
  return withPlugins(config, [[withAndroidFile, JAVA_FILE], withProviderManifest]);
};
