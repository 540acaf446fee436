import { deliverNewIntent, mountSubscription } from '../../../test/mocks/shareIntent';
import { shareIntake } from '../shareIntake';

jest.mock('expo-share-intent', () => require('../../../test/mocks/shareIntent'));

// expo-sharing retains the latest share intent until it is cleared. This is its payloads, or the error of reading it.
let mockRetainedShare;
jest.mock('expo-sharing', () => ({
  async getResolvedSharedPayloadsAsync() {
    if (mockRetainedShare instanceof Error) throw mockRetainedShare;
    return mockRetainedShare;
  },
  clearSharedPayloads() {
    mockRetainedShare = [];
  },
}));

const CONTENT_URI = 'content://com.example.chat/files/42';
const RETAINED_PAYLOAD = { value: CONTENT_URI, originalName: 'term.xlsx', shareType: 'file' };

function createFileInfo(fileName, filePath = `/mock/cache/${fileName}`) {
  return { contentUri: CONTENT_URI, filePath, fileName };
}

/** For ACTION_SEND, the library appends a stray key-value pair to `files`. */
function createSendEvent(fileInfo) {
  return ['onChange', { files: [fileInfo, ['type', 'file']] }];
}

async function shareToRunningApp(...events) {
  const { reportedFiles } = await mountSubscription(shareIntake.Subscription);
  await deliverNewIntent({ events });
  return reportedFiles;
}

beforeEach(() => {
  mockRetainedShare = [];
});
afterEach(() => jest.restoreAllMocks());

test('reports a file that was shared before JavaScript started', async () => {
  mockRetainedShare = [RETAINED_PAYLOAD];

  const { reportedFiles } = await mountSubscription(shareIntake.Subscription);

  expect(reportedFiles).toEqual([{ uri: CONTENT_URI, name: 'term.xlsx' }]);
});

test('reports each share of the same file to a running app', async () => {
  const reportedFiles = await shareToRunningApp(createSendEvent(createFileInfo('term.xlsx')));

  await deliverNewIntent({ events: [createSendEvent(createFileInfo('term.xlsx'))] });

  expect(reportedFiles).toHaveLength(2);
});

test('does not report a share again after a remount', async () => {
  const { unmount } = await mountSubscription(shareIntake.Subscription);
  mockRetainedShare = [RETAINED_PAYLOAD];
  await deliverNewIntent({ events: [createSendEvent(createFileInfo('term.xlsx'))] });
  unmount();

  const { reportedFiles } = await mountSubscription(shareIntake.Subscription);

  expect(reportedFiles).toEqual([]);
});

test.each([
  ['표 #2.xlsx', 'file:///mock/cache/%ED%91%9C%20%232.xlsx'],
  ['100%.xlsx', 'file:///mock/cache/100%25.xlsx'],
  ['[M2] term?.xlsx', 'file:///mock/cache/%5BM2%5D%20term%3F.xlsx'],
])('encodes the path of the copy named %s', async (fileName, expectedUri) => {
  const reportedFiles = await shareToRunningApp(createSendEvent(createFileInfo(fileName)));

  expect(reportedFiles).toEqual([{ uri: expectedUri, name: fileName }]);
});

test('reports the content URI of a file in shared storage', async () => {
  const fileInfo = createFileInfo('term.xlsx', '/storage/emulated/0/Download/term.xlsx');

  expect(await shareToRunningApp(createSendEvent(fileInfo))).toEqual([{ uri: CONTENT_URI, name: 'term.xlsx' }]);
});

test('reports only the content URI when the library fails to copy the file', async () => {
  const reportedFiles = await shareToRunningApp(
    ['onError', `cannot retreive absoluteFilePath for ${CONTENT_URI}: ENOSPC`],
    createSendEvent(createFileInfo(null, null)),
  );

  expect(reportedFiles).toEqual([{ uri: CONTENT_URI, name: null }]);
});

test('reports the first spreadsheet among several files', async () => {
  const files = [createFileInfo('notice.pdf'), createFileInfo('term.XLS'), createFileInfo('rooms.xlsx')];

  const reportedFiles = await shareToRunningApp(['onChange', { type: 'file', files }]);

  expect(reportedFiles).toEqual([{ uri: 'file:///mock/cache/term.XLS', name: 'term.XLS' }]);
});

test.each([
  ['no stream', ['onError', 'empty uri for file sharing: android.intent.action.SEND']],
  ['no stream list', ['onError', 'empty uris array for file sharing: android.intent.action.SEND_MULTIPLE']],
  ['text', ['onChange', { type: 'text', text: '시간표' }]],
])('reports a share that carries %s with a null uri', async (_description, event) => {
  expect(await shareToRunningApp(event)).toEqual([{ uri: null, name: null }]);
});

test('reports a null uri when the sender denies access to the file', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockRetainedShare = new Error('java.lang.SecurityException: Permission Denial');

  const { reportedFiles } = await mountSubscription(shareIntake.Subscription);

  expect(reportedFiles).toEqual([{ uri: null, name: null }]);
});

test('ignores the error that the library raises for a VIEW intent', async () => {
  const viewError = ['onError', 'Invalid action for file sharing: android.intent.action.VIEW'];

  expect(await shareToRunningApp(viewError)).toEqual([]);
});
