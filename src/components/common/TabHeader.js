import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { ErrorNotice } from './Notice';

/** `errorMessage` stays visible while the screen's body scrolls. */
export function TabHeader({ title, errorMessage, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        {children}
      </View>
      {errorMessage && <ErrorNotice message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SPACING.screen, paddingTop: 12, paddingBottom: 8 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 48,
  },
});
