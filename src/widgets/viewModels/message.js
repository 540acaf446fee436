import { WEEK_URL } from '../../navigation/links';

const DEFAULT_TEXT_SIZE = 'm';

/**
 * Returns a view model that every widget draws as the logo and one sentence. The first parameter is a widget context,
 * or a translator when there is no timetable. `messageName` is a key of `widgets.messages`.
 */
export function buildMessageViewModel({ getText, settings }, messageName, url = WEEK_URL) {
  const message = getText(`widgets.messages.${messageName}`);
  return { message, url, textSize: settings?.textSize ?? DEFAULT_TEXT_SIZE, accessibilityLabel: message };
}
