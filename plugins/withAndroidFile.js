const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies `sourcePath`, relative to the project root, to `targetPath`, relative to android/app/src/main. */
module.exports = function withAndroidFile(config, { sourcePath, targetPath }) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      fs.cpSync(path.join(projectRoot, sourcePath), path.join(platformProjectRoot, 'app/src/main', targetPath));
      return modConfig;
    },
  ]);
};
