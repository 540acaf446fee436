import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';

/** `fill` is the name of a color token. */
export function Card({ fill = 'surface', style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[fill], borderColor: colors.border }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
});
