/** Each state is `[stateName, localTime, englishText, koreanText]`. A null `localTime` means no timetable. */
const STATES_BY_WIDGET = {
  CountdownWidget: [
    ['upcoming exam', '2025-03-10T09:30', 'Fri 3/14 · 09:00', '3/14(금) 09:00'],
    ['exam day', '2025-03-14T08:00', 'D-day', 'D-day'],
    ['two exams on one day', '2025-03-19T08:00', 'Next 2 exams', '다음 시험 2개'],
    ['two exams today', '2025-03-21T08:00', '09:00 · 1 more today', '09:00 · 외 1개'],
    ['long title', '2025-03-17T08:00', 'D-1', 'D-1'],
    ['three digits', '2024-11-27T08:00', 'D-107', 'D-107'],
    ['no exams left', '2025-03-22T08:00', 'No exams left this term.', '시험 끝! 고생 많았어요'],
    ['no timetable', null, 'Import your timetable in the app.', '앱에서 시간표를 불러와 주세요'],
  ],
  TodayWidget: [
    ['class day', '2025-03-10T09:30', '5 classes', '수업 5개'],
    ['four sessions left', '2025-03-11T09:55', 'Heart failure', '심부전의 병태생리'],
    ['done for today', '2025-03-13T18:00', 'Done for today', '오늘 수업 끝'],
    ['no classes', '2025-03-15T10:00', 'Monday 3/17', '3/17 월요일'],
    ['nine sessions', '2025-03-18T08:00', '18:00', '18:00'],
    ['nine sessions tomorrow', '2025-03-17T20:00', 'Tomorrow', '내일'],
    ['parallel sessions', '2025-03-19T09:30', 'PBL: dyspnea', 'PBL 호흡곤란'],
    ['only exams', '2025-03-21T09:30', '2 exams', '시험 2개'],
    ['holiday', '2025-01-29T08:00', 'Lunar New Year', '설날'],
    ['no exams left', '2025-03-22T08:00', '1 class', '수업 1개'],
    ['term over', '2025-04-02T08:00', 'The term is over.', '종강했어요'],
    ['no timetable', null, 'Import your timetable in the app.', '앱에서 시간표를 불러와 주세요'],
  ],
  WeekWidget: [
    ['current week', '2025-03-10T09:30', 'Week 7', '7주차'],
    ['crowded week on an exam day', '2025-03-18T08:00', 'D-day', 'D-day'],
    ['next week', '2025-03-16T10:00', 'Next week', '다음 주'],
    ['Saturday with no session', '2025-03-15T10:00', '15', '15'],
    ['before the term', '2024-11-27T08:00', 'Week 1', '1주차'],
    ['empty week', '2025-03-26T08:00', 'No classes this week', '이 주에는 수업이 없어요'],
    ['term over', '2025-04-06T08:00', 'The term is over.', '종강했어요'],
    ['no timetable', null, 'Import your timetable in the app.', '앱에서 시간표를 불러와 주세요'],
  ],
};

/** The states that the sample term produces on both platforms, each with a text that identifies it by language. */
export const WIDGET_STATES = Object.entries(STATES_BY_WIDGET).flatMap(([widgetName, states]) =>
  states.map(([stateName, localTime, en, ko]) => ({ widgetName, stateName, localTime, expectedText: { en, ko } })),
);
