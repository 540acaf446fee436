import { useServices } from '../context/ServicesContext';
import { useTranslator } from '../i18n/TranslatorContext';
import { buildCalendarFile, CALENDAR_FILE_NAME } from '../timetable/calendarFile';
import { useAsyncAction } from './useAsyncAction';

/** The share sheet does not report whether the user cancelled, so there is no success state and the file is kept. */
export function useCalendarExport(timetable) {
  const { fileStore, shareSheet, clock } = useServices();
  const { getText } = useTranslator();

  return useAsyncAction('exportCalendar', async () => {
    const uri = await fileStore.writeTextFile(CALENDAR_FILE_NAME, buildCalendarFile(timetable, clock.getNow()));
    await shareSheet.shareCalendarFile(uri, getText('exams.export'));
  });
}
