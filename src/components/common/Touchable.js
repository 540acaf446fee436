import { Pressable } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

/** A Pressable with the app's press feedback. `label` is its accessibility label. */
export function Touchable({ role = 'button', label, style, ...pressableProps }) {
  const { pressedStyle } = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}
