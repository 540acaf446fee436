import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { logError } from '../context/logError';
import { useServices } from '../context/ServicesContext';
import { UNAVAILABLE_FILE } from '../services/incomingFiles';

/** `chooseFile` opens the system picker, and then Import Review for the chosen file. */
export function useFilePicker() {
  const { filePicker, idGenerator } = useServices();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function chooseFile() {
    setIsPickerOpen(true);
    const file = await filePicker.pickFile().catch((error) => {
      logError('filePicker.pickFile', error);
      return UNAVAILABLE_FILE;
    });
    setIsPickerOpen(false);
    if (file) navigation.navigate('ImportReview', { file, importId: idGenerator.createUuid() });
  }

  return { chooseFile, isPickerOpen };
}
