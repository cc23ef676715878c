import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { DARK_COLORS } from '../../config/theme';
import { useRuntime } from '../hooks/useRuntime';
import { useColors } from '../hooks/useTheme';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { CompareScreen } from '../screens/learning/CompareScreen';
import { CourseScreen } from '../screens/learning/CourseScreen';
import { GuideScreen } from '../screens/learning/GuideScreen';
import { GuidesScreen } from '../screens/learning/GuidesScreen';
import { RuleScreen } from '../screens/learning/RuleScreen';
import { SolutionScreen } from '../screens/learning/SolutionScreen';
import { SolutionsScreen } from '../screens/learning/SolutionsScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { QuarantineScreen } from '../screens/library/QuarantineScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ImportScreen } from '../screens/setup/ImportScreen';
import { NewExerciseScreen } from '../screens/setup/NewExerciseScreen';
import { OwnCantusScreen } from '../screens/setup/OwnCantusScreen';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

export function RootNavigator() {
  const colors = useColors();
  const { audioEngine } = useRuntime();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
          screenListeners={{ focus: () => audioEngine.stopPlayback() }}
        >
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="NewExercise" component={NewExerciseScreen} />
          {/* A back swipe from anywhere would take the sideways drags that scroll a score. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen name="Editor" component={EditorScreen} />
            <Stack.Screen name="OwnCantus" component={OwnCantusScreen} />
          </Stack.Group>
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Guides" component={GuidesScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
          <Stack.Screen name="Rule" component={RuleScreen} />
          <Stack.Screen name="Solutions" component={SolutionsScreen} />
          <Stack.Screen name="Solution" component={SolutionScreen} />
          <Stack.Screen name="Course" component={CourseScreen} />
          <Stack.Screen name="Quarantine" component={QuarantineScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
