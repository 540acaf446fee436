import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { Icon } from './Icon';

/** `tone` is 'primary', 'success', 'warning' or 'exam'. */
export function IconTile({ icon, tone, size }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
