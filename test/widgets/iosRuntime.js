import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { dependencies } from '../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const BUILD_SCRIPT_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
const BUNDLE_NAME = `ExpoWidgets-${dependencies['expo-widgets']}-${dependencies['@expo/ui']}.bundle`;
const BUNDLE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/blockbell', BUNDLE_NAME);

let runtimeContext = null;

/** Builds to a path of this process and then renames, so that parallel test workers never read a partial file. */
function buildRuntimeBundle() {
  const temporaryPath = `${BUNDLE_PATH}.${process.pid}`;
  fs.mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  execFileSync(process.execPath, [BUILD_SCRIPT_PATH, PROJECT_DIRECTORY, '--bundle-output', temporaryPath], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
  fs.renameSync(temporaryPath, BUNDLE_PATH);
}

function createRuntimeContext() {
  if (!fs.existsSync(BUNDLE_PATH)) buildRuntimeBundle();
  const context = vm.createContext({});
  vm.runInContext(fs.readFileSync(BUNDLE_PATH, 'utf8'), context);
  return context;
}

/** Evaluates `layout` in the runtime of expo-widgets, as WidgetsJSRuntime.swift does, and returns the view tree. */
export function renderIosLayout(layout, props, environment = {}) {
  runtimeContext ??= createRuntimeContext();
  runtimeContext.__expoWidgetLayout = vm.runInContext(`(${layout})`, runtimeContext);
  return runtimeContext.__expoWidgetRender(props, {
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    ...environment,
  });
}
