import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createPatternPath, PATTERN_STROKES } from '../../theme/patternPath';

/** Draws 'hatch' or 'dots' from the top left corner of its parent, which clips it. */
export function PatternOverlay({ pattern, color, width, height }) {
  return (
    <Svg testID={`pattern-${pattern}`} width={width} height={height} style={styles.overlay}>
      <Path
        d={createPatternPath(pattern, width, height)}
        stroke={color}
        strokeLinecap="round"
        {...PATTERN_STROKES[pattern]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
