import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { DataProvider } from './context/DataContext';
import { ServicesContext } from './context/ServicesContext';
import { SyncProvider } from './context/SyncContext';
import { TranslatorProvider } from './i18n/TranslatorContext';
import { RootNavigator } from './navigation/RootNavigator';
import { UnexpectedErrorScreen } from './screens/UnexpectedErrorScreen';
import { ThemeProvider } from './theme/ThemeContext';

/** `services` is everything that touches the device. docs/architecture.md lists its members. */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <TranslatorProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary Fallback={UnexpectedErrorScreen}>
              <DataProvider>
                <SyncProvider>
                  <RootNavigator />
                </SyncProvider>
              </DataProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </TranslatorProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
