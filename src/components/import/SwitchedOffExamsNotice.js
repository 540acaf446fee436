import { useTranslator } from '../../i18n/TranslatorContext';
import { Notice } from '../common/Notice';

/** Names the cells that an earlier choice keeps out of the exam list. One of them could be a postponed exam. */
export function SwitchedOffExamsNotice({ sessions }) {
  const { getText, formatDate } = useTranslator();
  const sessionLines = sessions.map(({ title, date }) => `${title} · ${formatDate(date, 'compact')}`);
  return (
    <Notice
      tone="warning"
      title={getText('review.switchedOff')}
      detail={[...sessionLines, getText('review.switchedOffHint')].join('\n')}
    />
  );
}
