import path from 'node:path';
import vm from 'node:vm';
import { transformFileSync } from '@babel/core';
import { renderIosLayout } from '../../../test/widgets/iosRuntime';
import { createSampleWidgetData } from '../../../test/widgets/sampleTerm';
import { WIDGET_STATES } from '../../../test/widgets/states';
import { listTexts } from '../../../test/widgets/trees';
import { buildTimelines } from '../ios/timelines';

const IOS_DIRECTORY = path.join(__dirname, '../ios');

/** Loads a module of IOS_DIRECTORY with Metro's Babel options, whose output can use helpers that Jest's does not. */
function loadAsMetro(specifier, envName) {
  if (specifier.startsWith('@expo/ui')) return {};
  if (!specifier.startsWith('./')) return require(specifier);
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform: 'ios',
    engine: 'hermes',
    isDev: envName === 'development',
  };
  const { code } = transformFileSync(path.join(IOS_DIRECTORY, `${specifier}.js`), { caller, envName });
  const moduleExports = {};
  vm.compileFunction(code, ['exports', 'require'])(moduleExports, (dependency) => loadAsMetro(dependency, envName));
  return moduleExports;
}

describe.each(['development', 'production'])('in a %s build', (envName) => {
  const { LAYOUTS } = loadAsMetro('./layouts', envName);
  const widgetData = createSampleWidgetData({ language: 'en', textSize: 'm' });

  test.each(WIDGET_STATES.filter((state) => state.localTime))(
    '$widgetName renders the state "$stateName"',
    ({ widgetName, localTime, expectedText }) => {
      const [{ props }] = buildTimelines(widgetData, new Date(localTime))[widgetName];

      expect(listTexts(renderIosLayout(LAYOUTS[widgetName], props))).toContain(expectedText.en);
    },
  );
});
