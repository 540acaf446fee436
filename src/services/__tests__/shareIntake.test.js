import { useLinkingURL } from 'expo-linking';
import { hasStoredShare, mountSubscription, storeShare } from '../../../test/mocks/shareIntent';
import { shareIntake } from '../shareIntake';

jest.mock('expo-share-intent', () => require('../../../test/mocks/shareIntent'));
jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn() }));

const COPY_URI = 'file:///private/var/mobile/Containers/Shared/AppGroup/A1/B2.xlsx';
const FILE_PAYLOAD = { type: 'file', files: [{ path: COPY_URI, fileName: '시간표 #2.xlsx' }] };

/** Does what the share extension does: stores the payload in the app group and opens a unique URL. */
function runShareExtension(payload, nonce = 1) {
  storeShare({ events: [['onChange', JSON.stringify(payload)]] });
  useLinkingURL.mockReturnValue(`blockbell://dataUrl=blockbellShareKey?nonce=${nonce}#${payload.type}`);
}

beforeEach(() => {
  storeShare(null);
  useLinkingURL.mockReturnValue(null);
});

test('reports the file that started the app', async () => {
  runShareExtension(FILE_PAYLOAD);

  const { reportedFiles } = await mountSubscription(shareIntake.Subscription);

  expect(reportedFiles).toEqual([{ uri: COPY_URI, name: '시간표 #2.xlsx' }]);
});

test('reports each share of the same file to a running app', async () => {
  const { reportedFiles, rerender } = await mountSubscription(shareIntake.Subscription);

  runShareExtension(FILE_PAYLOAD, 1);
  await rerender();
  runShareExtension(FILE_PAYLOAD, 2);
  await rerender();

  expect(reportedFiles).toHaveLength(2);
});

test('does not report a share again when onFile changes', async () => {
  runShareExtension(FILE_PAYLOAD);
  const { reportedFiles, rerender } = await mountSubscription(shareIntake.Subscription);

  await rerender();

  expect(reportedFiles).toHaveLength(1);
});

test('clears the share from the app group', async () => {
  runShareExtension(FILE_PAYLOAD);

  await mountSubscription(shareIntake.Subscription);

  expect(hasStoredShare()).toBe(false);
});

test.each([
  ['a file that the extension could not copy', { type: 'file', files: [] }],
  ['text', { type: 'text', text: '시간표' }],
])('reports %s with a null uri', async (_description, payload) => {
  runShareExtension(payload);

  const { reportedFiles } = await mountSubscription(shareIntake.Subscription);

  expect(reportedFiles).toEqual([{ uri: null, name: null }]);
});

test('requests no share for a URL that the extension did not open', async () => {
  runShareExtension(FILE_PAYLOAD);
  useLinkingURL.mockReturnValue('blockbell://exams');

  const { reportedFiles } = await mountSubscription(shareIntake.Subscription);

  expect(reportedFiles).toEqual([]);
});
