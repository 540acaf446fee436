import { StyleSheet, View } from 'react-native';
import { AppButton } from '../components/common/AppButton';
import { AppText } from '../components/common/AppText';
import { BrandMark } from '../components/common/BrandMark';
import { Divider } from '../components/common/Divider';
import { Screen, ScreenBody } from '../components/common/Screen';
import { WelcomeIllustration } from '../components/import/WelcomeIllustration';
import { useFilePicker } from '../hooks/useFilePicker';
import { useTranslator } from '../i18n/TranslatorContext';

export function WelcomeScreen() {
  const { getText } = useTranslator();
  const { chooseFile, isPickerOpen } = useFilePicker();

  return (
    <Screen>
      <ScreenBody>
        <View style={styles.brand}>
          <BrandMark size={35} />
          <AppText variant="headerTitle">{getText('common.appName')}</AppText>
        </View>
        <WelcomeIllustration />
        <AppText role="heading" variant="screenTitle" maxFontScale={1}>
          {getText('welcome.headline')}
        </AppText>
        <AppText color="textSecondary" style={styles.body}>
          {getText('welcome.body')}
        </AppText>
        <AppButton
          icon="fileSpreadsheet"
          label={getText('welcome.chooseFile')}
          isDisabled={isPickerOpen}
          onPress={chooseFile}
        />
        <AppText variant="secondary" color="textSecondary" style={styles.shareHint}>
          {getText('welcome.shareHint')}
        </AppText>
        <Divider inset={0} />
        <AppText variant="footnote" color="textSecondary">
          {getText('welcome.notice')}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 12 },
  body: { marginBottom: 8 },
  shareHint: { textAlign: 'center', marginBottom: 4 },
});
