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

// From Android 11 on, PackageManager returns only the apps that match a declared query.
const LAUNCHER_QUERY = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

function withProviderManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.provider ??= [];
    application.provider.push(...PROVIDER_ATTRIBUTES.map((attributes) => ({ $: attributes })));
    modConfig.modResults.manifest.queries[0].intent.push(LAUNCHER_QUERY);
    return modConfig;
  });
}

/** Replaces the image provider of react-native-android-widget, which lets any app read the rendered widgets. */
module.exports = function withLauncherImageProvider(config) {
  return withPlugins(config, [[withAndroidFile, JAVA_FILE], withProviderManifest]);
};
