import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ICON_BY_TONE = { primary: 'info', success: 'circleCheck', warning: 'triangleAlert', exam: 'circleAlert' };

/** An inline message. `tone` is a key of ICON_BY_TONE. */
export function Notice({ tone, icon = ICON_BY_TONE[tone], title, detail, style, children, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }, style]} {...viewProps}>
      <Icon name={icon} color={tone} size={18} />
      <View style={styles.content}>
        {title && (
          <AppText variant="captionStrong" color={tone}>
            {title}
          </AppText>
        )}
        {detail && (
          <AppText variant="caption" color={tone}>
            {detail}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

export function ErrorNotice({ message, style }) {
  return <Notice accessible role="alert" aria-live="polite" tone="exam" title={message} style={style} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, paddingVertical: 12, paddingHorizontal: 14, borderRadius: RADII.button },
  content: { flex: 1, gap: 2 },
});
