import { StyleSheet, View } from 'react-native';
import { useData } from '../../context/DataContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatPeriods, formatProfessor, formatSessionTimes } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getSessionStyle } from '../../theme/sessionStyle';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { findProfessorColor } from '../../timetable/professors';
import { isExam } from '../../timetable/sessions';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ColorDot } from '../common/ColorDot';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { StaticRow } from '../common/ListRow';
import { ErrorNotice } from '../common/Notice';
import { SelectableTextBox } from '../common/SelectableTextBox';
import { SwitchRow } from '../common/SwitchRow';
import { PatternOverlay } from './PatternOverlay';

const MAX_BADGE_SIZE = { width: 110, height: 30 };

function KindBadge({ kind }) {
  const { colors, scheme } = useTheme();
  const { getText } = useTranslator();
  const { fillColor, textColor, pattern } = getSessionStyle(kind, null, scheme);
  return (
    <Badge
      label={getText(`kinds.${kind}`)}
      fillColor={kind === 'other' ? colors.surfaceMuted : fillColor}
      textColor={textColor}
    >
      {pattern && <PatternOverlay pattern={pattern} color={textColor} {...MAX_BADGE_SIZE} />}
    </Badge>
  );
}

function DetailRow({ icon, title, value, colorHex }) {
  return (
    <>
      <StaticRow leading={<Icon name={icon} />} title={title}>
        <View style={styles.value}>
          {colorHex && <ColorDot colorHex={colorHex} size={12} />}
          <AppText variant="bodyStrong" style={styles.valueText}>
            {value}
          </AppText>
        </View>
      </StaticRow>
      <Divider />
    </>
  );
}

export function SessionDetail({ session, onColorPress }) {
  const translator = useTranslator();
  const { getText, formatDate } = translator;
  const { professorColors, setExamOverride } = useData();
  const [saveExamOverride, { hasFailed }] = useAsyncAction('setExamOverride', setExamOverride);
  const { professor } = session;

  return (
    <>
      <View style={styles.heading}>
        <KindBadge kind={session.kind} />
        <AppText role="heading" variant="sheetTitle">
          {session.title}
        </AppText>
      </View>
      <View style={styles.rows}>
        <DetailRow icon="calendar" title={getText('session.date')} value={formatDate(session.date, 'long')} />
        <DetailRow icon="clock" title={formatPeriods(session, translator)} value={formatSessionTimes(session)} />
        {professor && (
          <DetailRow
            icon="user"
            title={getText('session.professor')}
            value={formatProfessor(professor, translator)}
            colorHex={findProfessorColor(professorColors, professor)}
          />
        )}
        <SwitchRow
          icon="graduationCap"
          title={getText('session.examSwitch')}
          isOn={isExam(session)}
          onChange={(isOn) => saveExamOverride(session, isOn)}
        />
      </View>
      {hasFailed && <ErrorNotice message={getText('common.changeNotSaved')} />}
      <SelectableTextBox label={getText('session.rawText')} text={session.rawText} />
      {professor && (
        <AppButton variant="tonal" icon="palette" label={getText('session.colorProfessor')} onPress={onColorPress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: 10 },
  // Cancels the padding that rows have inside a card.
  rows: { marginHorizontal: -SPACING.card, marginVertical: -6 },
  value: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 7 },
  valueText: { flexShrink: 1 },
});
