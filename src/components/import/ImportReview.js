import { useImportDraft } from '../../hooks/useImportDraft';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ImportConfirmation } from './ImportConfirmation';
import { ImportProgress } from './ImportProgress';
import { ImportRefusal } from './ImportRefusal';

export function ImportReview({ file, importId, onCancel }) {
  const { getText } = useTranslator();
  // Apple's file systems return decomposed Hangul.
  const fileName = file.name?.normalize('NFC') || getText('review.unnamedFile');
  const { draft, selectSheet } = useImportDraft(file, fileName, importId);

  if (!draft) return <ImportProgress fileName={fileName} />;
  if (draft.refusalCode)
    return <ImportRefusal refusalCode={draft.refusalCode} fileName={fileName} onCancel={onCancel} />;
  return <ImportConfirmation draft={draft} onSheetSelect={selectSheet} onCancel={onCancel} />;
}
