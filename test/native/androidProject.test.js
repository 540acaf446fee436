const { execFileSync, spawnSync } = require('node:child_process');
const { MAIN_DIRECTORY, findComponent, listNames, readManifest, readResource, readXml } = require('./androidResources');
const { REPOSITORY_DIRECTORY, listGeneratedFiles, readGeneratedFile, resolveGeneratedPath } = require('./project');

const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/haansoftxlsx',
  'application/haansoftxls',
];

/** Returns the attributes of each data element in MainActivity's intent filters for `action`. */
async function listIntentData(action) {
  const activity = await findComponent('activity', '.MainActivity');
  return activity['intent-filter']
    .filter((intentFilter) => listNames(intentFilter.action).includes(`android.intent.action.${action}`))
    .flatMap((intentFilter) => intentFilter.data.map(({ $ }) => $));
}

describe('identity', () => {
  test('has the application id', () => {
    expect(readGeneratedFile('android/app/build.gradle')).toContain("applicationId 'app.blockbell.timetable'");
  });

  test('runs only in portrait', async () => {
    const activity = await findComponent('activity', '.MainActivity');

    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });

  test.each([
    ['values', 'string', 'app_name', 'Blockbell'],
    ['values-b+ko', 'string', 'app_name', '블록벨'],
    ['values', 'string', 'expo_system_ui_user_interface_style', 'automatic'],
    ['values', 'color', 'iconBackground', '#211711'],
    ['values', 'color', 'splashscreen_background', '#EFE6D5'],
    ['values-night', 'color', 'splashscreen_background', '#14100D'],
    ['values', 'color', 'colorAccent', '#1E4F78'],
    ['values-night', 'color', 'colorAccent', '#8FC0EA'],
  ])('in %s, the %s %s is %s', async (valuesDirectory, type, name, expected) => {
    expect(await readResource(valuesDirectory, type, name)).toBe(expected);
  });

  test('uses the accent color in its theme', () => {
    expect(readGeneratedFile(`${MAIN_DIRECTORY}/res/values/styles.xml`)).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
  });

  test('has an adaptive icon with a monochrome layer', async () => {
    const { 'adaptive-icon': icon } = await readXml('res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(icon).toMatchObject({
      foreground: [{ $: { 'android:drawable': '@mipmap/ic_launcher_foreground' } }],
      monochrome: [{ $: { 'android:drawable': '@mipmap/ic_launcher_monochrome' } }],
    });
  });

  test.each([
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has the image %s', (imagePath) => {
    expect(listGeneratedFiles(`${MAIN_DIRECTORY}/res`)).toContain(imagePath);
  });

  test('embeds the four fonts where the app and the widgets load them', () => {
    expect(listGeneratedFiles(`${MAIN_DIRECTORY}/assets/fonts`)).toEqual([
      'Newsreader-SemiBold.ttf',
      'Pretendard-Bold.otf',
      'Pretendard-Regular.otf',
      'Pretendard-SemiBold.otf',
    ]);
  });
});

describe('intents', () => {
  test('opens blockbell URLs and spreadsheet content', async () => {
    expect(await listIntentData('VIEW')).toEqual([
      { 'android:scheme': 'blockbell' },
      ...SPREADSHEET_MIME_TYPES.map((mimeType) => ({ 'android:scheme': 'content', 'android:mimeType': mimeType })),
    ]);
  });

  test.each(['SEND', 'SEND_MULTIPLE'])('accepts spreadsheets and generic binary files for %s', async (action) => {
    const intentData = await listIntentData(action);

    expect(intentData.map((attributes) => attributes['android:mimeType'])).toEqual([
      ...SPREADSHEET_MIME_TYPES,
      'application/octet-stream',
    ]);
  });

  test('delivers every intent to one instance of MainActivity', async () => {
    const activity = await findComponent('activity', '.MainActivity');

    expect(activity.$['android:launchMode']).toBe('singleTask');
  });
});

describe('privacy', () => {
  async function listPermissions({ isBlocked }) {
    const manifest = await readManifest();
    return listNames(manifest['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked));
  }

  test('disables backup', async () => {
    const { application } = await readManifest();

    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  // The list is exact because reminders need POST_NOTIFICATIONS and RECEIVE_BOOT_COMPLETED from Notifee's manifest.
  test('blocks only the foreground service, storage, exact alarm and overlay permissions', async () => {
    expect(await listPermissions({ isBlocked: true })).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('requests only INTERNET and VIBRATE in its own manifest', async () => {
    expect(await listPermissions({ isBlocked: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });
});

describe('build', () => {
  test("declares a Maven repository, relative to the app module, that holds Notifee's core library", () => {
    const [, repositoriesJson] = /^android\.extraMavenRepos=(.+)$/m.exec(
      readGeneratedFile('android/gradle.properties'),
    );
    const [{ url }] = JSON.parse(repositoriesJson);

    expect(listGeneratedFiles(`android/app/${url}`)).toContain('app/notifee/core/maven-metadata.xml');
  });

  test('links no iOS widget library, whose WorkManager classes would be duplicates', () => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'],
      { cwd: REPOSITORY_DIRECTORY },
    );

    const packageNames = JSON.parse(output).modules.map(({ packageName }) => packageName);

    expect(packageNames).toContain('expo-share-intent');
    expect(packageNames).not.toContain('expo-widgets');
    expect(packageNames).not.toContain('@expo/ui');
  });

  const javaPaths = listGeneratedFiles(`${MAIN_DIRECTORY}/java`).filter((filePath) => filePath.endsWith('.java'));

  test.each(javaPaths)('%s has valid syntax', (javaPath) => {
    // javac stops after parsing, so it needs no Android SDK.
    const { error, status, stderr } = spawnSync(
      'javac',
      [
        '-proc:none',
        '-XDshould-stop.ifNoError=PARSE',
        '-XDshould-stop.ifError=PARSE',
        resolveGeneratedPath(`${MAIN_DIRECTORY}/java/${javaPath}`),
      ],
      { encoding: 'utf8' },
    );

    expect({ error, status, stderr }).toEqual({ status: 0, stderr: expect.not.stringContaining('error') });
  });
});
