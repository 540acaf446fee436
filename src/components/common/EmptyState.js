import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** A centered message that fills the free height. `subject` is an emphasized line such as a file name. */
export function EmptyState({ icon, tone, title, subject, paragraphs }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={84} />
      <AppText role="heading" variant="heading" style={[styles.centered, styles.title]}>
        {title}
      </AppText>
      {subject && (
        <AppText variant="secondaryStrong" numberOfLines={2} style={styles.centered}>
          {subject}
        </AppText>
      )}
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="paragraph" color="textSecondary" style={styles.centered}>
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gap, padding: SPACING.gap },
  centered: { textAlign: 'center' },
  title: { maxWidth: 248, marginTop: 10 },
});
