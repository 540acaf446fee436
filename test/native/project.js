const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'output/native');
const PREBUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');

/** Rejects with the command's output when it fails. */
async function runExpo(projectDirectory, args) {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    // Jest sets NODE_ENV to "test". Without it, Expo selects the mode as it does in a terminal.
    env: { ...process.env, NODE_ENV: undefined, APPLE_TEAM_ID: 'TEAM123456', CI: '1', EXPO_OFFLINE: '1' },
  });
}

function resolveGeneratedPath(relativePath) {
  return path.join(PREBUILD_DIRECTORY, relativePath);
}

function readGeneratedFile(relativePath) {
  return fs.readFileSync(resolveGeneratedPath(relativePath), 'utf8');
}

function listGeneratedFiles(relativePath) {
  return fs.readdirSync(resolveGeneratedPath(relativePath), { recursive: true }).sort();
}

module.exports = {
  OUTPUT_DIRECTORY,
  PREBUILD_DIRECTORY,
  REPOSITORY_DIRECTORY,
  listGeneratedFiles,
  readGeneratedFile,
  resolveGeneratedPath,
  runExpo,
};
