import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, useTheme } from '../theme';

const ACTIVATION_DISTANCE_DP = 16;
const DISMISS_WIDTH_FRACTION = 0.3;

interface SwipeBackProps {
  /** Without it the swipe is disabled. */
  onBack?: () => void;
  children: ReactNode;
}

/** Wear OS's swipe right to go back. The system's own gesture would close the whole app, so it is turned off. */
export function SwipeBack({ onBack, children }: SwipeBackProps) {
  const { width } = useTheme();
  const translationX = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translationX.get() }] }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(onBack !== undefined)
    .activeOffsetX(ACTIVATION_DISTANCE_DP)
    .failOffsetY([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .onUpdate((event) => translationX.set(Math.max(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      translationX.set(withTiming(0, { duration: 150 }));
      if (isCompleted && event.translationX > width * DISMISS_WIDTH_FRACTION) onBack?.();
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.screen, swipeStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
