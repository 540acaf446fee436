import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { BrandMark } from '../components/common/BrandMark';
import { Card } from '../components/common/Card';
import { Icon } from '../components/common/Icon';
import { Screen, ScreenBody } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { useServices } from '../context/ServicesContext';
import { useTranslator } from '../i18n/TranslatorContext';
import { SPACING } from '../theme/tokens';

function AboutCard({ icon, title, text }) {
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <Icon name={icon} size={19} color="primary" />
        <AppText role="heading" variant="bodyStrong" style={styles.cardTitle}>
          {title}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
    </Card>
  );
}

export function AboutScreen({ navigation }) {
  const { getText } = useTranslator();
  const { appInfo } = useServices();

  return (
    <Screen>
      <StackHeader title={getText('about.title')} action="back" onPress={navigation.goBack} />
      <ScreenBody>
        <View style={styles.identity}>
          <BrandMark size={72} />
          <AppText variant="heading" style={styles.appName}>
            {getText('common.appName')}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {getText('about.version', { version: appInfo.version })}
          </AppText>
        </View>
        <AboutCard icon="info" title={getText('about.disclaimerTitle')} text={getText('about.disclaimer')} />
        <AboutCard icon="shieldCheck" title={getText('about.privacyTitle')} text={getText('about.privacy')} />
        <AboutCard icon="type" title={getText('about.fontsTitle')} text={getText('about.fonts')} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.gap },
  appName: { marginTop: SPACING.gap },
  card: { gap: 6, padding: SPACING.card },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cardTitle: { flex: 1 },
});
