const fs = require('node:fs');
const path = require('node:path');
const { PREBUILD_DIRECTORY, REPOSITORY_DIRECTORY, resolveGeneratedPath, runExpo } = require('./project');

const COPIED_FILES = ['app.config.js', 'package.json'];
const LINKED_DIRECTORIES = ['assets', 'locales', 'node_modules', 'plugins', 'src'];

/** Runs in a copy of the project, because prebuild overwrites ios/ and android/ and can edit package.json. */
module.exports = async function runPrebuild() {
  fs.rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(PREBUILD_DIRECTORY, { recursive: true });
  for (const fileName of COPIED_FILES) {
    fs.copyFileSync(path.join(REPOSITORY_DIRECTORY, fileName), resolveGeneratedPath(fileName));
  }
  for (const directoryName of LINKED_DIRECTORIES) {
    fs.symlinkSync(path.join(REPOSITORY_DIRECTORY, directoryName), resolveGeneratedPath(directoryName), 'junction');
  }
  await runExpo(PREBUILD_DIRECTORY, ['prebuild', '--no-install']);
};
