import { useEffect } from 'react';
import { useData } from '../context/DataContext';
import { runAndLogError } from '../context/logError';
import { useServices } from '../context/ServicesContext';
import { useTranslator } from '../i18n/TranslatorContext';
import { useToday } from './useClock';

/** Publishes to the widgets after each data change, on each return to the foreground and at midnight. */
export function useWidgetSync(enqueueTask, foregroundCount) {
  const { widgetStore, clock } = useServices();
  const { status, timetable, professorColors, settings } = useData();
  const { language } = useTranslator();
  const today = useToday();

  useEffect(() => {
    if (status !== 'ready') return;

    function updateWidgets() {
      if (!timetable) return widgetStore.clear(language);
      return widgetStore.publish({ timetable, professorColors, settings, language }, clock.getNow());
    }
    enqueueTask(() => runAndLogError('updateWidgets', updateWidgets));
  }, [status, timetable, professorColors, settings, language, today, foregroundCount, widgetStore, clock, enqueueTask]);
}
