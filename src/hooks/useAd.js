import { useEffect, useState } from 'react';
import { runAndLogError } from '../context/logError';
import { useServices } from '../context/ServicesContext';

const AD_TIMEOUT_MILLISECONDS = 3000;

/** Returns `{ title, body }`, or null. An ad that loads after the timeout is dropped, because it would resize the grid. */
export function useAd() {
  const { adSlot } = useServices();
  const [ad, setAd] = useState(null);

  useEffect(() => {
    let hasTimedOut = false;
    const timeoutId = setTimeout(() => {
      hasTimedOut = true;
    }, AD_TIMEOUT_MILLISECONDS);

    runAndLogError('adSlot.loadAd', async () => {
      const loadedAd = await adSlot.loadAd();
      if (!hasTimedOut) setAd(loadedAd);
    });
    return () => clearTimeout(timeoutId);
  }, [adSlot]);

  return ad;
}
