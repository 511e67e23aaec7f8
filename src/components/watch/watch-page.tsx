import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../button';
import { layout } from '../layout';
import { TARGET_SIZE, useTheme } from '../theme';
import { EdgeButton } from './edge-button';
import { WatchHeader, type WatchHeaderProps } from './watch-header';

/** Keeps side buttons inside the circle, whether or not they fill their targets. */
function usePageMargin(): number {
  const { width, sizes } = useTheme();
  return width / 23 - (TARGET_SIZE - sizes.roundButton) / 2;
}

/** The width that a page leaves between a round button at each side. */
export function useWidthBetweenButtons(): number {
  return useTheme().width - 2 * (usePageMargin() + TARGET_SIZE);
}

interface WatchPageProps extends WatchHeaderProps {
  mainAction?: Action;
  children: ReactNode;
}

/** Exactly one screen: a header, centred content and the main action at the bottom edge. */
export function WatchPage({ mainAction, children, ...headerProps }: WatchPageProps) {
  const { width, height } = useTheme();
  const margin = usePageMargin();
  return (
    <View style={{ width, height, alignSelf: 'center' }}>
      <WatchHeader {...headerProps} />
      <View style={[layout.fill, layout.center, { paddingHorizontal: margin }]}>{children}</View>
      {mainAction ? <EdgeButton {...mainAction} /> : <View style={{ height: height / 6 }} />}
    </View>
  );
}
