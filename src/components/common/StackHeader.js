import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_BY_ACTION = { back: 'chevronLeft', close: 'x' };

/** `action` is 'back' or 'close'. */
export function StackHeader({ title, action, onPress }) {
  const { getText } = useTranslator();
  return (
    <View style={styles.header}>
      <Touchable label={getText(`common.${action}`)} onPress={onPress}>
        <Card style={styles.button}>
          <Icon name={ICON_BY_ACTION[action]} color="primary" size={22} />
        </Card>
      </Touchable>
      <AppText role="heading" variant="headerTitle" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: 8,
    paddingBottom: 14,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  title: { flex: 1 },
});
