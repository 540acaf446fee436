import { joinParts } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Notice } from '../common/Notice';

const MAX_VISIBLE_LINES = 5;

function ListNotice({ messageKey, lines }) {
  const { getText } = useTranslator();
  if (lines.length === 0) return null;

  const hiddenCount = lines.length - MAX_VISIBLE_LINES;
  const moreLine = hiddenCount > 0 && getText('warnings.more', { count: hiddenCount });
  const detail = joinParts([...lines.slice(0, MAX_VISIBLE_LINES), moreLine, getText(`${messageKey}.hint`)], '\n');
  return <Notice tone="warning" title={getText(`${messageKey}.title`)} detail={detail} />;
}

/** Names what the file calls an exam and the exam list omits: switched-off cells, and notes outside the grids. */
export function UnlistedExamNotices({ switchedOffExams, examNotes }) {
  const { formatDate } = useTranslator();
  const sessionLines = switchedOffExams.map(({ title, date }) => `${title} · ${formatDate(date, 'compact')}`);
  return (
    <>
      <ListNotice messageKey="review.switchedOffExams" lines={sessionLines} />
      <ListNotice messageKey="review.examNotes" lines={examNotes} />
    </>
  );
}
