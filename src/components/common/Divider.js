import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';

export function Divider({ inset = SPACING.card }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.border }} />;
}
