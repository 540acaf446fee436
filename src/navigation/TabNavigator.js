import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useData } from '../context/DataContext';
import { ExamsScreen } from '../screens/ExamsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WeekScreen } from '../screens/WeekScreen';
import { CapsuleTabBar } from './CapsuleTabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  // After "Delete all data", the stack keeps this route mounted until its transition ends.
  if (!useData().timetable) return null;

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <CapsuleTabBar {...props} />}>
      <Tab.Screen name="Week" component={WeekScreen} />
      <Tab.Screen name="Exams" component={ExamsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
