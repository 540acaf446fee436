import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../../theme/ThemeContext';
import { Icon } from './Icon';
import { PressableRow } from './ListRow';

/** The whole row is the control. The Switch inside it only displays `isOn`. */
export function SwitchRow({ icon, title, isOn, onChange }) {
  const { colors, scheme } = useTheme();
  const thumbColor = scheme === 'dark' && !isOn ? colors.textSecondary : colors.surface;

  return (
    <PressableRow
      role="switch"
      aria-checked={isOn}
      leading={<Icon name={icon} />}
      title={title}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            color={thumbColor}
            thumbColor={thumbColor}
            trackColor={{ true: colors.text, false: colors.surfaceInset }}
            ios_backgroundColor={colors.surfaceInset}
          />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
