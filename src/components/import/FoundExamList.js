import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../common/AppText';
import { StaticRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function FoundExamList({ exams }) {
  const { getText, formatDate } = useTranslator();
  return (
    <Section title={getText('review.examsFound')}>
      {exams.length === 0 ? (
        <Notice tone="primary" title={getText('exams.none')} detail={getText('review.noExamsHint')} />
      ) : (
        <RowGroup>
          {exams.map((exam) => (
            <StaticRow key={exam.id} title={exam.title} titleVariant="bodyStrong">
              <AppText variant="secondary" color="textSecondary">
                {formatDate(exam.date, 'compact')}
              </AppText>
            </StaticRow>
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
