import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useData } from '../context/DataContext';
import { useServices } from '../context/ServicesContext';
import { AboutScreen } from '../screens/AboutScreen';
import { ImportReviewScreen } from '../screens/ImportReviewScreen';
import { ProfessorColorsScreen } from '../screens/ProfessorColorsScreen';
import { UnreadableDataScreen } from '../screens/UnreadableDataScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeContext';
import { ExternalRequestRouter } from './ExternalRequestRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

function RootStack() {
  const { status, timetable } = useData();
  const { isMotionReduced } = useTheme();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {status === 'unreadable' && <Stack.Screen name="UnreadableData" component={UnreadableDataScreen} />}
      {status === 'ready' && !timetable && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {timetable && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ProfessorColors" component={ProfessorColorsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      )}
      <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
    </Stack.Navigator>
  );
}

/** Renders no screen until stored data is loaded, so the splash screen never gives way to a flash of Welcome. */
export function RootNavigator() {
  const { splashScreen } = useServices();
  const { status } = useData();
  const { scheme } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const navigationTheme = useMemo(() => createNavigationTheme(scheme), [scheme]);

  function handleReady() {
    setIsNavigationReady(true);
    splashScreen.hide();
  }

  return (
    <>
      {status !== 'loading' && (
        <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={handleReady}>
          <RootStack />
        </NavigationContainer>
      )}
      <ExternalRequestRouter navigationRef={navigationRef} isNavigationReady={isNavigationReady} />
    </>
  );
}
