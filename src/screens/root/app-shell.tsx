import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors, fonts } from '../../components/theme';
import { useServices } from '../../services/services-context';

const FONT_FILES = {
  [fonts.medium]: Barlow_500Medium,
  [fonts.semiBold]: Barlow_600SemiBold,
  [fonts.display]: BarlowSemiCondensed_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/** What every screen needs, the error screens included: fonts, the display and a black background. */
export function AppShell({ children }: PropsWithChildren) {
  const { DisplayProvider } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <DisplayProvider>{isReady && children}</DisplayProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
