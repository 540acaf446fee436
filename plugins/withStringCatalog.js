const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

function buildCatalog(tables) {
  const strings = {};
  for (const [language, table] of Object.entries(tables)) {
    for (const [key, value] of Object.entries(table)) {
      strings[key] ??= { extractionState: 'manual', localizations: {} };
      strings[key].localizations[language] = { stringUnit: { state: 'translated', value } };
    }
  }
  return { sourceLanguage: 'en', strings, version: '1.0' };
}

function addCatalogToTarget(project, targetName, fileName) {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  // For a target that has no Resources phase, the xcode package would add the file to another target.
  if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath: fileName,
    groupName: targetName,
    isBuildFile: true,
    project,
    targetUuid,
  });
  // The xcode package records the type as unknown, and Xcode compiles a file by its type.
  const fileReference = project.hasFile(fileName);
  fileReference.lastKnownFileType = 'text.json.xcstrings';
}

/**
 * Adds `<tableName>.xcstrings` to an iOS extension target, which Expo's `locales` does not cover.
 * `tables` has the form `{ [language]: { [key]: text } }`.
 */
module.exports = function withStringCatalog(config, { targetName, tableName, tables }) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const fileName = `${tableName}.xcstrings`;
    const catalogPath = path.join(modConfig.modRequest.platformProjectRoot, targetName, fileName);
    fs.writeFileSync(catalogPath, JSON.stringify(buildCatalog(tables), null, 2));
    addCatalogToTarget(project, targetName, fileName);
    Object.keys(tables).forEach((language) => project.addKnownRegion(language));
    return modConfig;
  });
};
