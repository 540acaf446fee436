import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { createTranslator } from './createTranslator';

const TranslatorContext = createContext(null);

export function TranslatorProvider({ children }) {
  const { appState, locale } = useServices();
  // Android changes the language without restarting the app.
  const language = useSyncExternalStore(appState.addForegroundListener, locale.getLanguage);
  const translator = useMemo(() => createTranslator(language), [language]);

  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}

export function useTranslator() {
  return useContext(TranslatorContext);
}
