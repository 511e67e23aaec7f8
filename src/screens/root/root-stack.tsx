import { DarkTheme, Stack, ThemeProvider, useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DoublePressGuard } from '../../components/double-press-guard';
import { colors, useTheme } from '../../components/theme';
import { WorkoutNoticesProvider } from './workout-notices';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** Guards a screen against a double press each time that it gains the focus. */
function GuardedScreen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <DoublePressGuard />}
    </>
  );
}

export function RootStack() {
  const { isWatch } = useTheme();
  const animation = useReducedMotion() || isWatch ? 'fade' : 'default';
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <WorkoutNoticesProvider>
        <Stack
          screenOptions={{ headerShown: false, animation }}
          screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}
        >
          <Stack.Screen name="index" />
          <Stack.Screen name="active-set" options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Screen name="rest" options={{ animation: 'fade' }} />
          <Stack.Screen
            name="remove-workout"
            options={{ animation: 'fade', presentation: isWatch ? 'card' : 'transparentModal' }}
          />
        </Stack>
      </WorkoutNoticesProvider>
    </ThemeProvider>
  );
}
