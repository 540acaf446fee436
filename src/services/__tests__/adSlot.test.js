import { adSlot } from '../adSlot';

test('loads no ad', async () => {
  expect(await adSlot.loadAd()).toBeNull();
});
