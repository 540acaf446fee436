import { StyleSheet, View } from 'react-native';
import { useCurrentTime, useToday } from '../../hooks/useClock';
import { useTheme } from '../../theme/ThemeContext';
import { getTimeOffset } from './gridGeometry';

const DOT_SIZE = 8;

/** Reads the clock itself, so that a tick re-renders no cell. */
export function CurrentTimeLine({ columns, rows }) {
  const { colors } = useTheme();
  const today = useToday();
  const offset = getTimeOffset(useCurrentTime(), rows);
  const column = columns.find(({ date }) => date === today);
  if (!column || offset === null) return null;

  const frame = { top: offset - DOT_SIZE / 2, left: column.left - DOT_SIZE / 2, width: column.width + DOT_SIZE / 2 };
  return (
    <View testID="current-time-line" style={[styles.marker, frame]}>
      <View style={[styles.dot, { backgroundColor: colors.text }]} />
      <View style={[styles.line, { backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  line: { flex: 1, height: 2 },
});
