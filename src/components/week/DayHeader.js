import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { getDayOfMonth } from '../../timetable/dates';
import { AppText } from '../common/AppText';

export const DAY_HEADER_HEIGHT = 50;
const DATE_CIRCLE_SIZE = 25;

function DayLabel({ column, isToday }) {
  const { colors } = useTheme();
  const { formatDate } = useTranslator();
  const { date, left, width } = column;

  return (
    <View
      accessible
      role="heading"
      aria-label={formatDate(date, 'long')}
      aria-selected={isToday}
      style={[styles.day, { left, width }]}
    >
      <AppText variant="footnote" color="textSecondary" maxFontScale={1} style={styles.weekday}>
        {formatDate(date, 'weekdayShort')}
      </AppText>
      <View style={[styles.circle, { backgroundColor: isToday ? colors.text : colors.surface }]}>
        <AppText variant="secondaryStrong" color={isToday ? 'surface' : 'text'} maxFontScale={MAX_FONT_SCALES.display}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
    </View>
  );
}

export function DayHeader({ columns }) {
  const today = useToday();
  return (
    <View style={styles.header}>
      {columns.map((column) => (
        <DayLabel key={column.date} column={column} isToday={column.date === today} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: DAY_HEADER_HEIGHT },
  day: { position: 'absolute', top: 5, alignItems: 'center' },
  // Wider than the column of an empty Saturday, so that the name does not wrap.
  weekday: { width: 32, fontSize: 11, lineHeight: 16, textAlign: 'center' },
  circle: {
    width: DATE_CIRCLE_SIZE,
    height: DATE_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DATE_CIRCLE_SIZE / 2,
  },
});
