import { DarkTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { DoublePressGuard } from '../../components/double-press-guard';
import { colors, useTheme } from '../../components/theme';
import { WorkoutNoticesProvider } from './workout-notices';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

function RouteChangeGuard() {
  return <DoublePressGuard key={usePathname()} />;
}

export function RootStack() {
  const { isWatch } = useTheme();
  const animation = useReducedMotion() || isWatch ? 'fade' : 'default';
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <WorkoutNoticesProvider>
        <Stack screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="index" />
          <Stack.Screen name="active-set" options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Screen name="rest" options={{ animation: 'fade' }} />
          <Stack.Screen
            name="remove-workout"
            options={{ animation: 'fade', presentation: isWatch ? 'card' : 'transparentModal' }}
          />
        </Stack>
      </WorkoutNoticesProvider>
      <RouteChangeGuard />
    </ThemeProvider>
  );
}
