import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

/** A filled circle, or a dashed ring when `colorHex` is null. */
export function ColorDot({ colorHex, size }) {
  const { colors } = useTheme();
  const paint = colorHex ? { backgroundColor: colorHex } : [styles.ring, { borderColor: colors.textSecondary }];
  return <View style={[{ width: size, height: size, borderRadius: size / 2 }, paint]} />;
}

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderStyle: 'dashed' },
});
