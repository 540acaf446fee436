const { AndroidConfig, withStringsXml } = require('expo/config-plugins');

/** Adds `strings` to values/strings.xml. Expo's `locales` writes only translations, and Android requires a default. */
module.exports = function withAndroidDefaultStrings(config, strings) {
  return withStringsXml(config, (modConfig) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
};
