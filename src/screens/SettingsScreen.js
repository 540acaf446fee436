import { LinkRow } from '../components/common/LinkRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen, ScreenBody } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { ContactRow } from '../components/settings/ContactRow';
import { DeleteAllRow } from '../components/settings/DeleteAllRow';
import { ReminderSection } from '../components/settings/ReminderSection';
import { TimetableSection } from '../components/settings/TimetableSection';
import { useData } from '../context/DataContext';
import { useServices } from '../context/ServicesContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFilePicker } from '../hooks/useFilePicker';
import { useTranslator } from '../i18n/TranslatorContext';
import { getLocalDate } from '../timetable/dates';

export function SettingsScreen({ navigation }) {
  const { getText, formatDate } = useTranslator();
  const { appInfo } = useServices();
  const { timetable, updateSettings, deleteAllData } = useData();
  const { chooseFile, isPickerOpen } = useFilePicker();
  const [saveSettings, saveStatus] = useAsyncAction('updateSettings', updateSettings);
  const [deleteData, deleteStatus] = useAsyncAction('deleteAllData', deleteAllData);
  const importDate = getLocalDate(new Date(timetable.importRecord.importedAt));
  const errorKey = (deleteStatus.hasFailed && 'deleteAll.failed') || (saveStatus.hasFailed && 'common.changeNotSaved');

  return (
    <Screen isTab>
      <TabHeader title={getText('tabs.Settings')} errorMessage={errorKey && getText(errorKey)} />
      <ScreenBody>
        <TimetableSection onSettingsChange={saveSettings} />
        <ReminderSection onSettingsChange={saveSettings} />
        <RowGroup>
          <LinkRow
            icon="fileSpreadsheet"
            title={getText('settings.reimport')}
            value={getText('settings.importedOn', { date: formatDate(importDate, 'numeric') })}
            disabled={isPickerOpen}
            onPress={chooseFile}
          />
          <ContactRow />
          <LinkRow
            icon="info"
            title={getText('about.title')}
            value={appInfo.version}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <RowGroup>
          <DeleteAllRow onConfirm={deleteData} />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
