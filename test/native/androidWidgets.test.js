const { MAIN_DIRECTORY, findComponent, listNames, readManifest, readResource, readXml } = require('./androidResources');
const { listGeneratedFiles, readGeneratedFile } = require('./project');

function resolveString(valuesDirectory, reference) {
  return readResource(valuesDirectory, 'string', reference.replace(/^@string\//, ''));
}

describe.each([
  {
    name: 'CountdownWidget',
    size: { columnCount: '2', rowCount: '2', minWidth: '110dp', minHeight: '110dp' },
    englishText: ['Exam Countdown', 'See how many days are left until your next exam.'],
    koreanText: ['시험 디데이', '다음 시험까지 며칠 남았는지 보여 줘요.'],
  },
  {
    name: 'TodayWidget',
    size: { columnCount: '4', rowCount: '2', minWidth: '250dp', minHeight: '110dp' },
    englishText: ['Today’s Classes', 'See the classes you have left today.'],
    koreanText: ['오늘 수업', '오늘 남은 수업을 보여 줘요.'],
  },
  {
    name: 'WeekWidget',
    size: { columnCount: '4', rowCount: '4', minWidth: '250dp', minHeight: '250dp' },
    englishText: ['This Week', 'See this week’s timetable at a glance.'],
    koreanText: ['이번 주 시간표', '이번 주 수업을 한눈에 보여 줘요.'],
  },
])('$name', ({ name, size, englishText, koreanText }) => {
  let receiver;
  let providerAttributes;

  beforeAll(async () => {
    receiver = await findComponent('receiver', `.widget.${name}`);
    const providerReference = receiver['meta-data'][0].$['android:resource'];
    const providerXml = await readXml(`res/${providerReference.slice(1)}.xml`);
    providerAttributes = providerXml['appwidget-provider'].$;
  });

  test('extends MidnightWidgetProvider', () => {
    const javaSource = readGeneratedFile(`${MAIN_DIRECTORY}/java/app/blockbell/timetable/widget/${name}.java`);

    expect(javaSource).toContain(
      `import app.blockbell.widgets.MidnightWidgetProvider;\n\npublic class ${name} extends MidnightWidgetProvider`,
    );
  });

  test('receives updates, clicks, and time and time zone changes', () => {
    expect(listNames(receiver['intent-filter'][0].action)).toEqual([
      'android.appwidget.action.APPWIDGET_UPDATE',
      'app.blockbell.timetable.WIDGET_CLICK',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ]);
  });

  test('has its default and minimum size', () => {
    expect(providerAttributes).toMatchObject({
      'android:targetCellWidth': size.columnCount,
      'android:targetCellHeight': size.rowCount,
      'android:minWidth': size.minWidth,
      'android:minHeight': size.minHeight,
    });
  });

  test('resizes in both directions', () => {
    expect(providerAttributes['android:resizeMode']).toBe('horizontal|vertical');
  });

  test('updates every 30 minutes', () => {
    expect(providerAttributes['android:updatePeriodMillis']).toBe('1800000');
  });

  test('has a gallery preview', () => {
    const previewPath = `${providerAttributes['android:previewImage'].slice(1)}.png`;

    expect(listGeneratedFiles(`${MAIN_DIRECTORY}/res`)).toContain(previewPath);
  });

  test.each([
    ['values', englishText],
    ['values-b+ko', koreanText],
  ])('has a gallery label and description in %s', async (valuesDirectory, expected) => {
    // The library's description resource is not translatable, so it is an alias of one that is.
    const descriptionReference = await resolveString('values', providerAttributes['android:description']);

    const label = await resolveString(valuesDirectory, receiver.$['android:label']);
    const description = await resolveString(valuesDirectory, descriptionReference);

    expect([label, description]).toEqual(expected);
  });
});

test('both Java subclasses are in the directory of their package', () => {
  expect(listGeneratedFiles(`${MAIN_DIRECTORY}/java/app/blockbell/widgets`)).toEqual([
    'LauncherImageProvider.java',
    'MidnightWidgetProvider.java',
  ]);
});

describe('image provider', () => {
  test("the library's unrestricted provider is removed", async () => {
    const provider = await findComponent('provider', 'com.reactnativeandroidwidget.RNWidgetImageProvider');

    expect(provider.$['tools:node']).toBe('remove');
  });

  test("LauncherImageProvider is exported under the library's authority", async () => {
    const provider = await findComponent('provider', 'app.blockbell.widgets.LauncherImageProvider');

    expect(provider.$).toMatchObject({
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    });
  });

  test('launchers are visible to the package manager', async () => {
    const { queries } = await readManifest();

    expect(queries[0].intent).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
    });
  });
});
