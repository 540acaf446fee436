import { StyleSheet, View } from 'react-native';
import { getSessionStyle } from '../../theme/sessionStyle';
import { useTheme } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { CELL_PADDING } from './cellText';
import { PatternOverlay } from './PatternOverlay';

/** The fill, pattern, top line and outline of a session. `renderText` receives the matching text color. */
export function SessionSurface({ kind, professorColor, width, height, renderText }) {
  const { colors, scheme } = useTheme();
  const { fillColor, textColor, topLineColor, pattern, outline } = getSessionStyle(kind, professorColor, scheme);

  return (
    <View testID="session-surface" style={[styles.surface, { width, height, backgroundColor: fillColor }]}>
      {pattern && <PatternOverlay pattern={pattern} color={textColor} width={width} height={height} />}
      {topLineColor && <View style={[styles.topLine, { backgroundColor: topLineColor }]} />}
      {outline === 'exam' && <View style={[styles.outline, styles.examOutline, { borderColor: colors.exam }]} />}
      {outline === 'dashed' && <View style={[styles.outline, styles.dashedOutline, { borderColor: textColor }]} />}
      {renderText?.(textColor)}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    paddingTop: CELL_PADDING.top,
    paddingLeft: CELL_PADDING.left,
    borderRadius: RADII.cell,
    overflow: 'hidden',
  },
  topLine: { position: 'absolute', top: 0, right: 0, left: 0, height: 3 },
  outline: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: RADII.cell },
  examOutline: { borderWidth: 2 },
  dashedOutline: { borderWidth: 1, borderStyle: 'dashed', opacity: 0.3 },
});
