import { View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppButton } from '../common/AppButton';
import { Icon } from '../common/Icon';
import { PressableRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

/** Calls `onConfirm` after the sheet is hidden, because the deletion unmounts this screen. */
export function DeleteAllRow({ onConfirm }) {
  const { getText } = useTranslator();
  const sheet = useSheet();

  return (
    <>
      <PressableRow
        leading={<Icon name="trash" color="exam" />}
        title={getText('deleteAll.action')}
        titleColor="exam"
        onPress={() => sheet.openSheet()}
      />
      <Sheet sheet={sheet} title={getText('deleteAll.title')} message={getText('deleteAll.body')}>
        <View style={{ gap: 4 }}>
          <AppButton
            variant="destructive"
            label={getText('deleteAll.action')}
            onPress={() => sheet.closeSheetThen(onConfirm)}
          />
          <AppButton variant="text" label={getText('common.cancel')} onPress={sheet.closeSheet} />
        </View>
      </Sheet>
    </>
  );
}
