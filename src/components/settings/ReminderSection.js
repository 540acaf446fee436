import { StyleSheet } from 'react-native';
import { useData } from '../../context/DataContext';
import { useServices } from '../../context/ServicesContext';
import { useReminderStatus } from '../../context/SyncContext';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { Touchable } from '../common/Touchable';

function PermissionNotice() {
  const { getText } = useTranslator();
  const { linking } = useServices();
  const { permissionStatus, requestPermission } = useReminderStatus();
  if (permissionStatus === null || permissionStatus === 'granted') return null;

  // iOS lists an app's notification settings only after the app has asked once.
  const canRequest = permissionStatus === 'undetermined';
  const message = getText('settings.notificationsOff');
  const actionLabel = getText(canRequest ? 'settings.allowNotifications' : 'settings.openSettings');

  return (
    <Touchable
      role="link"
      label={`${message}. ${actionLabel}`}
      style={styles.notice}
      onPress={canRequest ? requestPermission : () => linking.openSettings()}
    >
      <Notice tone="warning" icon="bellOff" detail={message}>
        <AppText variant="captionStrong" color="warning" style={styles.action}>
          {actionLabel}
        </AppText>
      </Notice>
    </Touchable>
  );
}

export function ReminderSection({ onSettingsChange }) {
  const { getText } = useTranslator();
  const { TimePicker } = useServices();
  const { requestPermission } = useReminderStatus();
  const { remindersOn, reminderTime } = useData().settings;

  function setRemindersOn(isOn) {
    onSettingsChange({ remindersOn: isOn });
    if (isOn) requestPermission();
  }

  return (
    <Section title={getText('settings.reminderSection')}>
      <RowGroup footer={remindersOn && <PermissionNotice />}>
        <SwitchRow icon="bell" title={getText('settings.reminders')} isOn={remindersOn} onChange={setRemindersOn} />
        {remindersOn && (
          <TimePicker
            time={reminderTime}
            onChange={(time) => onSettingsChange({ reminderTime: time })}
            renderTrigger={(openPicker) => (
              <LinkRow
                icon="clock"
                title={getText('settings.reminderTime')}
                value={reminderTime}
                onPress={openPicker}
              />
            )}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gap, marginBottom: SPACING.gap },
  action: { textDecorationLine: 'underline' },
});
