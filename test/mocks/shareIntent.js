// Follows ExpoShareIntentModule.swift and ExpoShareIntentModule.kt of expo-share-intent.
import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';

const SHARE_KEY = 'blockbellShareKey';

let storedShare = null;

function deliverStoredShare() {
  if (storedShare?.exception) throw storedShare.exception;
  storedShare?.events.forEach(([eventName, value]) => ShareIntentModule.emit(eventName, { value }));
}

export const ShareIntentModule = Object.assign(new EventEmitter(), {
  // iOS delivers a stored share on every request until it is cleared.
  async getShareIntent() {
    await Promise.resolve();
    deliverStoredShare();
  },
  clearShareIntent(key) {
    if (key === SHARE_KEY) storedShare = null;
  },
});

export function getShareExtensionKey() {
  return SHARE_KEY;
}

/** `share` is `{ events: [eventName, value][] }`, `{ exception }` or null. */
export function storeShare(share) {
  storedShare = share;
}

export function hasStoredShare() {
  return storedShare !== null;
}

/** On Android, the module delivers a share to a running app without a request. */
export async function deliverNewIntent(share) {
  storeShare(share);
  await act(async () => deliverStoredShare());
}

/** Mounts `Subscription` and waits for its first request. */
export async function mountSubscription(Subscription) {
  const reportedFiles = [];
  const createElement = () => <Subscription onFile={(file) => reportedFiles.push(file)} />;
  const { rerender, unmount } = render(createElement());
  await act(async () => {});
  return { reportedFiles, unmount, rerender: () => act(async () => rerender(createElement())) };
}
