import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { OverlayHost } from '../components/ui/OverlayHost';
import { palette } from '../config/theme';
import { useMotionMs } from '../hooks/useMotionMs';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { AssessmentScreen } from '../screens/assessment/AssessmentScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { GradingScreen } from '../screens/grading/GradingScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { MaskSettingsScreen } from '../screens/maskSettings/MaskSettingsScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { RecordScreen } from '../screens/record/RecordScreen';
import { ReplayScreen } from '../screens/replay/ReplayScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { RoutineScreen } from '../screens/routine/RoutineScreen';
import { SideCheckScreen } from '../screens/sideCheck/SideCheckScreen';
import { SubjectScreen } from '../screens/subject/SubjectScreen';
import type { RootStackParamList } from '../types/navigation';
import { guarded } from './guarded';
import { RootTabs } from './RootTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.screen } };

export function RootStack(): ReactNode {
  const motionMs = useMotionMs();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={guarded}
        screenOptions={{
          headerShown: false,
          animation: motionMs ? 'default' : 'none',
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={RootTabs} />
        <Stack.Screen name="Subject" component={SubjectScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Diary" component={DiaryScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group
          screenOptions={{
            animation: motionMs ? 'slide_from_bottom' : 'none',
            animationDuration: motionMs,
          }}
        >
          <Stack.Screen name="MaskSettings" component={MaskSettingsScreen} />
          <Stack.Screen name="Record" component={RecordScreen} />
          <Stack.Screen name="Assessment" component={AssessmentScreen} />
          <Stack.Screen name="Grading" component={GradingScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen name="Routine" component={RoutineScreen} />
          <Stack.Screen name="SideCheck" component={SideCheckScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <OverlayHost />
    </NavigationContainer>
  );
}
