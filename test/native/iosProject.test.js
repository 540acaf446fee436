const path = require('node:path');
const { default: plist } = require('@expo/plist');
const { IOSConfig } = require('expo/config-plugins');
const { PREBUILD_DIRECTORY, listGeneratedFiles, readGeneratedFile } = require('./project');

const { getBuildConfigurationForListIdAndName, getPbxproj, unquote } = IOSConfig.XcodeUtils;

const APP_GROUP = 'group.app.blockbell.timetable';
const TARGET_NAMES = ['Blockbell', 'ShareExtension', 'ExpoWidgetsTarget'];
const FONT_FILE_NAMES = [
  'Newsreader-SemiBold.ttf',
  'Pretendard-Bold.otf',
  'Pretendard-Regular.otf',
  'Pretendard-SemiBold.otf',
];

const project = getPbxproj(PREBUILD_DIRECTORY);
const { objects } = project.hash.project;
const appInfoPlist = readPlist('Blockbell/Info.plist');

function readPlist(relativePath) {
  return plist.parse(readGeneratedFile(`ios/${relativePath}`));
}

function readJson(relativePath) {
  return JSON.parse(readGeneratedFile(`ios/${relativePath}`));
}

function getTarget(targetName) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  return target;
}

function getReleaseSetting(targetName, settingName) {
  const [, { buildSettings }] = getBuildConfigurationForListIdAndName(project, {
    configurationListId: getTarget(targetName).buildConfigurationList,
    buildConfiguration: 'Release',
  });
  return unquote(String(buildSettings[settingName]));
}

function listBuildPhaseFiles(targetName, phaseType) {
  return getTarget(targetName)
    .buildPhases.flatMap((phase) => objects[phaseType][phase.value]?.files ?? [])
    .map((buildFile) => objects.PBXFileReference[objects.PBXBuildFile[buildFile.value].fileRef])
    .map((fileReference) => path.basename(unquote(fileReference.path)));
}

describe('targets', () => {
  test.each([
    ['Blockbell', 'app.blockbell.timetable'],
    ['ShareExtension', 'app.blockbell.timetable.share-extension'],
    ['ExpoWidgetsTarget', 'app.blockbell.timetable.widgets'],
  ])('%s has the bundle identifier %s', (targetName, expected) => {
    expect(getReleaseSetting(targetName, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(expected);
  });

  test('the app embeds both extensions', () => {
    expect(listBuildPhaseFiles('Blockbell', 'PBXCopyFilesBuildPhase')).toEqual([
      'ShareExtension.appex',
      'ExpoWidgetsTarget.appex',
    ]);
  });

  test.each(TARGET_NAMES)('%s is signed by APPLE_TEAM_ID', (targetName) => {
    expect(getReleaseSetting(targetName, 'DEVELOPMENT_TEAM')).toBe('TEAM123456');
  });

  test.each(TARGET_NAMES)('%s has the app group as its only entitlement, so none for push', (targetName) => {
    expect(readPlist(`${targetName}/${targetName}.entitlements`)).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  test.each(['Blockbell', 'ExpoWidgetsTarget'])('%s requires iOS 17', (targetName) => {
    expect(getReleaseSetting(targetName, 'IPHONEOS_DEPLOYMENT_TARGET')).toBe('17.0');
  });

  test.each([
    ['ShareExtension', 'InfoPlist.xcstrings'],
    ['ExpoWidgetsTarget', 'Localizable.xcstrings'],
  ])('%s compiles the string catalog %s', (targetName, fileName) => {
    expect(listBuildPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toContain(fileName);
    expect(project.hasFile(fileName).lastKnownFileType).toBe('text.json.xcstrings');
  });
});

describe('app', () => {
  test.each([
    ['en', 'CFBundleDisplayName = "Blockbell";'],
    ['ko', 'CFBundleDisplayName = "블록벨";'],
  ])('has a name in the language %s', (language, expected) => {
    expect(readGeneratedFile(`ios/Blockbell/Supporting/${language}.lproj/InfoPlist.strings`)).toBe(expected);
  });

  test('targets only iPhone', () => {
    expect(getReleaseSetting('Blockbell', 'TARGETED_DEVICE_FAMILY')).toBe('1');
  });

  test('runs only in portrait', () => {
    expect(appInfoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test("follows the system's color scheme", () => {
    expect(appInfoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('handles blockbell URLs', () => {
    expect(appInfoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('blockbell');
  });

  test('gives both libraries the same app group', () => {
    expect(appInfoPlist).toMatchObject({ AppGroupIdentifier: APP_GROUP, ExpoWidgetsAppGroupIdentifier: APP_GROUP });
  });

  test('opens .xlsx and .xls documents as copies', () => {
    expect(appInfoPlist).toMatchObject({
      CFBundleDocumentTypes: [
        { LSItemContentTypes: ['org.openxmlformats.spreadsheetml.sheet', 'com.microsoft.excel.xls'] },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test('embeds the four fonts', () => {
    expect(appInfoPlist.UIAppFonts).toEqual(FONT_FILE_NAMES);
    expect(listBuildPhaseFiles('Blockbell', 'PBXResourcesBuildPhase')).toEqual(expect.arrayContaining(FONT_FILE_NAMES));
  });

  test.each([
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'SplashScreenLogo.imageset/image@3x.png',
    'SplashScreenLogo.imageset/dark_image@3x.png',
  ])('has the image %s', (imagePath) => {
    expect(listGeneratedFiles('ios/Blockbell/Images.xcassets')).toContain(imagePath);
  });

  test("has the theme's light and dark background on the splash screen", () => {
    const { colors } = readJson('Blockbell/Images.xcassets/SplashScreenBackground.colorset/Contents.json');

    const channelValues = colors.map(({ color: { components } }) =>
      [components.red, components.green, components.blue].map((fraction) => Math.round(fraction * 255)),
    );

    expect(channelValues).toEqual([
      [0xef, 0xe6, 0xd5],
      [0x14, 0x10, 0x0d],
    ]);
  });
});

describe('share extension', () => {
  test('is offered for one file, and not for text or links', () => {
    const { NSExtension } = readPlist('ShareExtension/ShareExtension-Info.plist');

    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsFileWithMaxCount: 1,
    });
  });

  test("has the app's name in both languages", () => {
    expect(readJson('ShareExtension/InfoPlist.xcstrings').strings.CFBundleDisplayName.localizations).toMatchObject({
      en: { stringUnit: { value: 'Blockbell' } },
      ko: { stringUnit: { value: '블록벨' } },
    });
  });
});

describe.each([
  ['CountdownWidget', 'systemSmall', '시험 디데이', '다음 시험까지 며칠 남았는지 보여 줘요.'],
  ['TodayWidget', 'systemMedium', '오늘 수업', '오늘 남은 수업을 보여 줘요.'],
  ['WeekWidget', 'systemLarge', '이번 주 시간표', '이번 주 수업을 한눈에 보여 줘요.'],
])('%s', (widgetName, family, koreanName, koreanDescription) => {
  const swiftSource = readGeneratedFile(`ios/ExpoWidgetsTarget/${widgetName}.swift`);

  test('is compiled into the widget extension', () => {
    expect(listBuildPhaseFiles('ExpoWidgetsTarget', 'PBXSourcesBuildPhase')).toContain(`${widgetName}.swift`);
  });

  test(`supports only ${family}`, () => {
    expect(swiftSource).toContain(`.supportedFamilies([.${family}])`);
  });

  test('disables the content margins', () => {
    expect(swiftSource).toContain('.contentMarginsDisabled()');
  });

  test.each([
    ['name', /\.configurationDisplayName\("(.+)"\)/, koreanName],
    ['description', /\.description\("(.+)"\)/, koreanDescription],
  ])('has a Korean gallery %s', (_field, keyPattern, expected) => {
    const [, key] = keyPattern.exec(swiftSource);

    const { strings } = readJson('ExpoWidgetsTarget/Localizable.xcstrings');

    expect(strings[key].localizations.ko.stringUnit.value).toBe(expected);
  });
});
