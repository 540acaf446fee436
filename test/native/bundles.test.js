const fs = require('node:fs');
const path = require('node:path');
const { OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } = require('./project');

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\/|^\/src\/.*__tests__\//;
const IOS_WIDGET_MODULE_PATTERN = /^\/node_modules\/(expo-widgets|@expo\/ui)\//;

// The hermes-compiler package has no executable for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports both platforms, and returns the path of each bundle by platform. */
async function exportBundles(directoryName, options = []) {
  const exportDirectory = path.join(OUTPUT_DIRECTORY, directoryName);
  await runExpo(REPOSITORY_DIRECTORY, ['export', '--output-dir', exportDirectory, ...options]);
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  return {
    ios: path.join(exportDirectory, fileMetadata.ios.bundle),
    android: path.join(exportDirectory, fileMetadata.android.bundle),
  };
}

describe('modules', () => {
  let bundlePaths;

  beforeAll(async () => {
    // With bytecode, this export shares Metro's transform cache with the one below.
    bundlePaths = await exportBundles(
      'source-maps',
      HAS_HERMES_COMPILER ? ['--source-maps'] : ['--no-bytecode', '--source-maps'],
    );
  });

  function listModules(platform, pathPattern) {
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePaths[platform]}.map`, 'utf8'));
    return sources.filter((modulePath) => pathPattern.test(modulePath));
  }

  test.each(PLATFORMS)('the %s bundle contains the app', (platform) => {
    expect(listModules(platform, /^\/src\//)).toContain('/src/App.js');
  });

  test.each(PLATFORMS)('the %s bundle contains nothing from dev/ or test/', (platform) => {
    expect(listModules(platform, DEVELOPMENT_MODULE_PATTERN)).toEqual([]);
  });

  test('only the ios bundle contains expo-widgets and @expo/ui', () => {
    expect(PLATFORMS.filter((platform) => listModules(platform, IOS_WIDGET_MODULE_PATTERN).length > 0)).toEqual([
      'ios',
    ]);
  });
});

(HAS_HERMES_COMPILER ? describe : describe.skip)('Hermes bytecode', () => {
  let bundlePaths;

  beforeAll(async () => {
    bundlePaths = await exportBundles('bytecode');
  });

  test.each(PLATFORMS)('the %s bundle is at most 5 MB', (platform) => {
    expect(fs.statSync(bundlePaths[platform]).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});
