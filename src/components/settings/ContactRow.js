import { logError } from '../../context/logError';
import { useServices } from '../../context/ServicesContext';
import { useSheet } from '../../hooks/useSheet';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppButton } from '../common/AppButton';
import { LinkRow } from '../common/LinkRow';
import { SelectableTextBox } from '../common/SelectableTextBox';
import { Sheet } from '../common/Sheet';

export function ContactRow() {
  const { getText } = useTranslator();
  const { mailComposer, appInfo } = useServices();
  const { version, contactAddress } = appInfo;
  const sheet = useSheet();

  async function composeMail() {
    try {
      await mailComposer.composeMail({
        recipient: contactAddress,
        subject: getText('contact.subject'),
        body: `\n\n${getText('common.appName')} ${version}`,
      });
    } catch (error) {
      logError('mailComposer.composeMail', error);
      sheet.openSheet();
    }
  }

  return (
    <>
      <LinkRow icon="mail" title={getText('contact.title')} onPress={composeMail} />
      <Sheet sheet={sheet} title={getText('contact.noMailTitle')} message={getText('contact.noMailBody', { version })}>
        <SelectableTextBox text={contactAddress} maxFontScale={MAX_FONT_SCALES.display} />
        <AppButton variant="tonal" label={getText('common.done')} onPress={sheet.closeSheet} />
      </Sheet>
    </>
  );
}
