import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, useTheme } from './theme';

const TRACK_PADDING = 3;

/** The picture of a switch. The row around it is the control. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const thumbSize = useTheme().isWatch ? 16 : 24;
  const travelDistance = thumbSize - 3;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travelDistance : 0, { duration: 120 }) }],
  }));
  const trackStyle = {
    width: thumbSize + travelDistance + 2 * TRACK_PADDING,
    backgroundColor: isOn ? colors.accent : colors.muted,
  };
  const thumbStyle = {
    width: thumbSize,
    height: thumbSize,
    borderRadius: thumbSize / 2,
    backgroundColor: isOn ? colors.onAccent : colors.secondary,
  };
  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View style={[thumbStyle, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { padding: TRACK_PADDING, borderRadius: 16 } });
