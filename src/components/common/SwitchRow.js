import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { mixColors } from '../../theme/mixColors';
import { useTheme } from '../../theme/ThemeContext';
import { Icon } from './Icon';
import { PressableRow } from './ListRow';

/** On Android the thumb is larger than the track, so it must also contrast with the card. */
function getSwitchColors(isOn, { colors, scheme }) {
  if (!isOn) return { track: colors.surfaceInset, thumb: scheme === 'dark' ? colors.textSecondary : colors.surface };
  if (Platform.OS === 'ios') return { track: colors.text, thumb: colors.surface };
  return { track: mixColors(colors.surfaceInset, colors.textSecondary, 0.45), thumb: colors.text };
}

/** The whole row is the control. The Switch inside it only displays `isOn`. */
export function SwitchRow({ icon, title, isOn, onChange }) {
  const { track, thumb } = getSwitchColors(isOn, useTheme());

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
            color={thumb}
            thumbColor={thumb}
            trackColor={{ true: track, false: track }}
            ios_backgroundColor={track}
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
