const withAndroidFile = require('./withAndroidFile');

/** Adds the 96 px PNG at `iconPath` as the drawable that src/services/notifier.js uses for the status bar. */
module.exports = function withNotificationIcon(config, { iconPath }) {
  return withAndroidFile(config, { sourcePath: iconPath, targetPath: 'res/drawable-xxxhdpi/notification_icon.png' });
};
