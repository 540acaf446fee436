import { formatTermRange } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

const MAX_VISIBLE_WARNINGS = 5;

function getMessageValues(warning, translator) {
  const { code, count, addresses = [] } = warning;
  if (code === 'termTruncated')
    return { count: warning.droppedExamCount, dateRange: formatTermRange(warning, translator) };
  return { ...warning, addresses: (count > addresses.length ? [...addresses, '…'] : addresses).join(', ') };
}

function WarningNotice({ warning }) {
  const translator = useTranslator();
  const values = getMessageValues(warning, translator);
  return (
    <Notice
      tone="warning"
      title={translator.getText(`warnings.${warning.code}.title`, values)}
      detail={translator.getText(`warnings.${warning.code}.detail`, values)}
    />
  );
}

export function WarningList({ warnings }) {
  const { getText } = useTranslator();
  const hiddenCount = warnings.length - MAX_VISIBLE_WARNINGS;
  return (
    <>
      {warnings.slice(0, MAX_VISIBLE_WARNINGS).map((warning) => (
        <WarningNotice key={warning.code} warning={warning} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="captionStrong" color="warning" style={{ textAlign: 'center' }}>
          {getText('warnings.more', { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}
