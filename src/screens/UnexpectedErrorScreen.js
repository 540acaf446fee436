import { useEffect } from 'react';
import { AppButton } from '../components/common/AppButton';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '../components/common/Screen';
import { useServices } from '../context/ServicesContext';
import { useTranslator } from '../i18n/TranslatorContext';

export function UnexpectedErrorScreen({ onRetry }) {
  const { getText } = useTranslator();
  const { splashScreen } = useServices();

  // An error in the first render occurs while the splash screen is still visible.
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="circleAlert"
          tone="exam"
          title={getText('start.crashTitle')}
          paragraphs={[getText('start.crashBody')]}
        />
      </ScreenBody>
      <ScreenFooter>
        <AppButton label={getText('common.retry')} onPress={onRetry} />
      </ScreenFooter>
    </Screen>
  );
}
