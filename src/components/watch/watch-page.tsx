import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../button';
import { layout } from '../layout';
import { useTheme } from '../theme';
import { EdgeButton } from './edge-button';
import { WatchHeader, type WatchHeaderProps } from './watch-header';

export const WATCH_PAGE_MARGIN = 4;

interface WatchPageProps extends WatchHeaderProps {
  mainAction?: Action;
  children: ReactNode;
}

/** Exactly one screen: a header, centred content and the main action at the bottom edge. */
export function WatchPage({ mainAction, children, ...headerProps }: WatchPageProps) {
  const { width, height } = useTheme();
  return (
    <View style={{ width, height, alignSelf: 'center' }}>
      <WatchHeader {...headerProps} />
      <View style={[layout.fill, layout.center, { paddingHorizontal: WATCH_PAGE_MARGIN }]}>{children}</View>
      {mainAction ? <EdgeButton {...mainAction} /> : <View style={{ height: height / 6 }} />}
    </View>
  );
}
