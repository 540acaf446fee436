import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useData } from '../context/DataContext';
import { runAndLogError } from '../context/logError';
import { useServices } from '../context/ServicesContext';
import { EXAMS_URL, parseFileUrl, parseTabUrl } from './links';

/** Receives shared and opened files, widget taps and reminder taps, and holds the latest until navigation is ready. */
export function ExternalRequestRouter({ navigationRef, isNavigationReady }) {
  const { linking, notifier, shareIntake, idGenerator } = useServices();
  const { timetable } = useData();
  const [request, setRequest] = useState(null);
  const receiveFile = useCallback((file) => setRequest({ file }), []);

  useEffect(() => {
    function receiveUrl(url) {
      const file = parseFileUrl(url);
      const tab = parseTabUrl(url);
      if (file || tab) setRequest({ file, tab });
    }

    runAndLogError('linking.getInitialUrl', async () => {
      const initialUrl = await linking.getInitialUrl();
      if (initialUrl) receiveUrl(initialUrl);
    });
    const removeUrlListener = linking.addUrlListener(receiveUrl);
    const removePressListener = notifier.addPressListener(() => receiveUrl(EXAMS_URL));
    return () => {
      removeUrlListener();
      removePressListener();
    };
  }, [linking, notifier]);

  const openRequest = useEffectEvent(({ file, tab }) => {
    if (file) {
      navigationRef.navigate('ImportReview', { file, importId: idGenerator.createUuid() });
    } else if (timetable) {
      const params = { ...tab.params, requestId: idGenerator.createUuid() };
      navigationRef.navigate('Tabs', { screen: tab.screen, params }, { pop: true });
    }
  });

  useEffect(() => {
    if (request && isNavigationReady) openRequest(request);
  }, [request, isNavigationReady]);

  return <shareIntake.Subscription onFile={receiveFile} />;
}
