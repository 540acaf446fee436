import { formatPeriods, formatProfessor, joinParts } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { Touchable } from '../common/Touchable';
import { CELL_GAP } from './gridGeometry';
import { SessionBlock } from './SessionBlock';

function formatAccessibilityLabel(session, translator) {
  return joinParts([
    translator.formatDate(session.date, 'long'),
    formatPeriods(session, translator),
    session.title,
    session.professor && formatProfessor(session.professor, translator),
    translator.getText(`kinds.${session.kind}`),
  ]);
}

/** The padding covers the grid's rules, which would otherwise fill the gap between two cells. */
export function SessionCell({ session, frame, onPress, ...blockProps }) {
  const { colors } = useTheme();
  const translator = useTranslator();
  return (
    <Touchable
      label={formatAccessibilityLabel(session, translator)}
      style={{ position: 'absolute', ...frame, padding: CELL_GAP / 2, backgroundColor: colors.surface }}
      onPress={() => onPress(session)}
    >
      <SessionBlock session={session} width={frame.width - CELL_GAP} height={frame.height - CELL_GAP} {...blockProps} />
    </Touchable>
  );
}
