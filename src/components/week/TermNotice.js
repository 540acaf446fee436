import { StyleSheet } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Notice } from '../common/Notice';
import { GRID_MARGIN } from './WeekGrid';

/** Explains why the displayed week is not the current one, when `today` is outside the term. */
export function TermNotice({ importRecord, today }) {
  const { getText, formatDate } = useTranslator();
  const { termStart, termEnd } = importRecord;
  const title =
    today < termStart
      ? getText('week.termStarts', { date: formatDate(termStart, 'monthDayYear') })
      : getText('week.termEnded', { date: formatDate(termEnd, 'monthDayYear') });

  return <Notice tone="primary" title={title} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GRID_MARGIN, marginBottom: GRID_MARGIN, paddingVertical: 9 },
});
