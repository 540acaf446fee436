import { useState } from 'react';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isUpcoming } from '../../timetable/countdown';
import { findExamSession } from '../../timetable/exams';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { PressableRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ExamRow } from './ExamRow';
import { NextExamCard } from './NextExamCard';

export function ExamList({ timetable, today, onSessionPress }) {
  const { getText } = useTranslator();
  const [isFinishedExpanded, setIsFinishedExpanded] = useState(false);
  const [nextExam, ...laterExams] = timetable.exams.filter((exam) => isUpcoming(exam, today));
  const finishedExams = timetable.exams.filter((exam) => !isUpcoming(exam, today));

  function getExamProps(exam) {
    return { exam, session: findExamSession(timetable.sessions, exam), today, onPress: onSessionPress };
  }

  function renderRow(exam) {
    return <ExamRow key={exam.id} {...getExamProps(exam)} />;
  }

  return (
    <>
      {nextExam ? (
        <NextExamCard {...getExamProps(nextExam)} />
      ) : (
        <EmptyState
          icon="circleCheck"
          tone="success"
          title={getText('exams.allFinished')}
          paragraphs={[getText('exams.allFinishedHint')]}
        />
      )}
      {laterExams.length > 0 && <RowGroup>{laterExams.map(renderRow)}</RowGroup>}
      {finishedExams.length > 0 && (
        <RowGroup>
          <PressableRow
            aria-expanded={isFinishedExpanded}
            title={getText('exams.finished', { count: finishedExams.length })}
            titleVariant="bodyStrong"
            titleColor="textSecondary"
            trailing={<Icon name={isFinishedExpanded ? 'chevronUp' : 'chevronDown'} size={18} />}
            onPress={() => setIsFinishedExpanded(!isFinishedExpanded)}
          />
          {isFinishedExpanded && finishedExams.map(renderRow)}
        </RowGroup>
      )}
    </>
  );
}
