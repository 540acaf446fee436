import { AppButton } from '../components/common/AppButton';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '../components/common/Screen';
import { useData } from '../context/DataContext';
import { useFilePicker } from '../hooks/useFilePicker';
import { useTranslator } from '../i18n/TranslatorContext';

export function UnreadableDataScreen() {
  const { getText } = useTranslator();
  const { loadData } = useData();
  const { chooseFile, isPickerOpen } = useFilePicker();

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="triangleAlert"
          tone="warning"
          title={getText('start.unreadableTitle')}
          paragraphs={[getText('start.unreadableBody')]}
        />
      </ScreenBody>
      <ScreenFooter>
        <AppButton label={getText('common.retry')} onPress={() => loadData()} />
        <AppButton variant="text" label={getText('settings.reimport')} isDisabled={isPickerOpen} onPress={chooseFile} />
      </ScreenFooter>
    </Screen>
  );
}
