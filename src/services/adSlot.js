/** The app includes no ad network, so the slot is always empty and the ad card stays collapsed. */
export const adSlot = {
  loadAd: async () => null,
};
