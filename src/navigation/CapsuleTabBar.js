import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useTranslator } from '../i18n/TranslatorContext';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { MAX_FONT_SCALES } from '../theme/typography';

const ICON_BY_ROUTE_NAME = { Week: 'calendarDays', Exams: 'graduationCap', Settings: 'settings' };

function TabButton({ routeName, isSelected, onPress }) {
  const { colors } = useTheme();
  const { getText } = useTranslator();
  const label = getText(`tabs.${routeName}`);
  const color = isSelected ? 'text' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={label}
      style={[styles.tab, { backgroundColor: isSelected ? colors.surfaceInset : colors.surface }]}
      onPress={onPress}
    >
      <Icon name={ICON_BY_ROUTE_NAME[routeName]} size={22} color={color} />
      <AppText
        variant={isSelected ? 'footnoteStrong' : 'footnote'}
        color={color}
        maxFontScale={MAX_FONT_SCALES.display}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function CapsuleTabBar({ state, navigation }) {
  const { bottom } = useScreenInsets();
  return (
    <Card role="tablist" style={[styles.bar, { marginBottom: bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: 8,
    marginHorizontal: SPACING.screen,
    padding: 4,
    borderRadius: RADII.capsule,
  },
  tab: { flex: 1, minHeight: 50, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
});
