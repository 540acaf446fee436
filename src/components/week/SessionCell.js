import { formatPeriods, formatProfessor } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Touchable } from '../common/Touchable';
import { SessionBlock } from './SessionBlock';

function formatAccessibilityLabel(session, translator) {
  return [
    translator.formatDate(session.date, 'long'),
    formatPeriods(session, translator),
    session.title,
    session.professor && formatProfessor(session.professor, translator),
    translator.getText(`kinds.${session.kind}`),
  ]
    .filter(Boolean)
    .join(', ');
}

export function SessionCell({ session, frame, onPress, ...blockProps }) {
  const translator = useTranslator();
  return (
    <Touchable
      label={formatAccessibilityLabel(session, translator)}
      style={{ position: 'absolute', top: frame.top, left: frame.left }}
      onPress={() => onPress(session)}
    >
      <SessionBlock session={session} width={frame.width} height={frame.height} {...blockProps} />
    </Touchable>
  );
}
