import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each root is imported lazily, because it uses APIs that the other platform lacks.
const DevRoot = lazy(async () => ({
  default:
    Platform.OS === 'web'
      ? (await import('./preview/browser-preview')).BrowserPreview
      : (await import('./expo-go-app')).ExpoGoApp,
}));

registerRootComponent(() => <DevRoot />);
