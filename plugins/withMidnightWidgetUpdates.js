const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');
const { replaceOrThrow } = require('./replaceOrThrow');
const withAndroidFile = require('./withAndroidFile');

const JAVA_FILE = {
  sourcePath: 'plugins/android/MidnightWidgetProvider.java',
  targetPath: 'java/app/blockbell/widgets/MidnightWidgetProvider.java',
};

const CLOCK_ACTIONS = ['android.intent.action.TIME_SET', 'android.intent.action.TIMEZONE_CHANGED'];

function replaceSuperclass(javaSource) {
  const sourceWithImport = replaceOrThrow(
    javaSource,
    'import com.reactnativeandroidwidget.RNWidgetProvider;',
    'import app.blockbell.widgets.MidnightWidgetProvider;',
  );
  return replaceOrThrow(sourceWithImport, 'extends RNWidgetProvider', 'extends MidnightWidgetProvider');
}

function withProviderSuperclass(config, widgetNames) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const javaDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/java');
      const providerDirectory = path.join(javaDirectory, ...modConfig.android.package.split('.'), 'widget');
      for (const widgetName of widgetNames) {
        const providerPath = path.join(providerDirectory, `${widgetName}.java`);
        fs.writeFileSync(providerPath, replaceSuperclass(fs.readFileSync(providerPath, 'utf8')));
      }
      return modConfig;
    },
  ]);
}

function withClockActions(config, widgetNames) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const widgetName of widgetNames) {
      const receiver = application.receiver.find(({ $ }) => $['android:name'] === `.widget.${widgetName}`);
      const [intentFilter] = receiver['intent-filter'];
      intentFilter.action.push(...CLOCK_ACTIONS.map((actionName) => ({ $: { 'android:name': actionName } })));
    }
    return modConfig;
  });
}

/** Makes the Android widgets in `widgetNames` redraw at midnight and when the time or the time zone changes. */
module.exports = function withMidnightWidgetUpdates(config, { widgetNames }) {
  return withPlugins(config, [
    [withAndroidFile, JAVA_FILE],
    [withProviderSuperclass, widgetNames],
    [withClockActions, widgetNames],
  ]);
};
