import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 7, paddingTop: 2 },
  title: { paddingHorizontal: 4 },
});
