import { type Ref, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, View } from 'react-native';
import Animated, { clamp, useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { useCrown } from '../hooks/use-crown';
import { layout } from '../layout';
import { useTheme } from '../theme';
import { ScrollContext } from './scroll-context';
import { ScrollIndicator } from './scroll-indicator';

interface WatchScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
  initialOffset?: number;
  /** Hides the indicator until scrolling starts, because a ring occupies the screen's edge. */
  hasEdgeRing?: boolean;
}

/** A full-screen scroll view that follows the crown and shows Wear OS's scroll indicator. */
export function WatchScrollView({
  ref,
  initialOffset = 0,
  hasEdgeRing = false,
  ...props
}: WatchScrollViewProps) {
  const { height } = useTheme();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scrollViewRef);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollState = useMemo(() => ({ offset, contentHeight }), [offset, contentHeight]);
  // Several crown events can arrive before the next scroll event, so they add to this instead of `offset`.
  const targetOffsetRef = useRef(initialOffset);

  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [scrollViewRef, initialOffset]);
  useCrown((deltaDp) => {
    targetOffsetRef.current = clamp(targetOffsetRef.current + deltaDp, 0, contentHeight - height);
    scrollViewRef.current?.scrollTo({ y: targetOffsetRef.current, animated: false });
  });

  return (
    <View style={layout.fill}>
      <ScrollContext value={scrollState}>
        <Animated.ScrollView
          {...props}
          ref={scrollViewRef}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onScroll={(event) => {
            targetOffsetRef.current = event.nativeEvent.contentOffset.y;
            props.onScroll?.(event);
          }}
          onContentSizeChange={(newWidth, newHeight) => {
            setContentHeight(newHeight);
            props.onContentSizeChange?.(newWidth, newHeight);
          }}
        />
      </ScrollContext>
      {contentHeight > height + initialOffset + 1 && (
        <ScrollIndicator {...scrollState} isHiddenAtTop={hasEdgeRing} />
      )}
    </View>
  );
}
