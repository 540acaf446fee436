import { parseFileUrl, parseTabUrl } from '../links';

test.each(['blockbell://dataUrl=blockbellShareKey#file', 'blockbell://week/tomorrow', 'blockbell://'])(
  '%s is neither a tab nor a file',
  (url) => {
    expect([parseTabUrl(url), parseFileUrl(url)]).toEqual([null, null]);
  },
);

test.each([
  ['file:///Inbox/%EC%8B%9C%EA%B0%84%ED%91%9C%20%232.xlsx', '시간표 #2.xlsx'],
  ['content://documents/primary%3ADownload%2Fterm.XLS', 'term.XLS'],
  ['content://downloads/42', null],
  ['content://chat/100%.xlsx', null],
])('the file name of %s is %p', (url, name) => {
  expect(parseFileUrl(url)).toEqual({ uri: url, name });
});
