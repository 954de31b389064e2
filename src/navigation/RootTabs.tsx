import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { LiveScreen } from '../screens/live/LiveScreen';
import { RecordingsScreen } from '../screens/recordings/RecordingsScreen';
import { SubjectsScreen } from '../screens/subjects/SubjectsScreen';
import type { TabParamList } from '../types/navigation';
import { guarded } from './guarded';
import { TabCapsule } from './TabCapsule';

const Tab = createBottomTabNavigator<TabParamList>();
const tabBar = (props: BottomTabBarProps): ReactNode => <TabCapsule {...props} />;

export function RootTabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={tabBar} screenLayout={guarded} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Subjects" component={SubjectsScreen} />
      <Tab.Screen name="Recordings" component={RecordingsScreen} />
    </Tab.Navigator>
  );
}
