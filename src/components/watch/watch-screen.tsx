import { type ReactNode, use } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { type Action, Button } from '../button';
import { ScreenNoticesContext } from '../screen-notices';
import { TARGET_SIZE, useTheme } from '../theme';
import { SwipeBack } from './swipe-back';
import { WatchHeader, type WatchHeaderProps } from './watch-header';
import { WatchItem } from './watch-item';
import { WatchScrollView } from './watch-scroll-view';

const WATCH_ROW_GAP = 4;

export interface WatchScreenProps extends WatchHeaderProps {
  onBack?: () => void;
  /** Fills the first screen in place of the header; `children` are reached by scrolling. */
  firstPage?: ReactNode;
  hasEdgeRing?: boolean;
  children: ReactNode;
  /** These two end the list, where a spin of the crown stops. */
  actionNotice?: ReactNode;
  mainAction?: Action;
}

/** On a round screen, padding lets the first and last rows reach the centre. The list opens past the top padding. */
function useListLayout(hasFirstPage: boolean) {
  const { width, height, isRound } = useTheme();
  const centeringPadding = (height - TARGET_SIZE) / 2;
  const paddingTop = isRound && !hasFirstPage ? centeringPadding - TARGET_SIZE / 2 : 0;
  const contentContainerStyle = {
    gap: WATCH_ROW_GAP,
    minHeight: height + paddingTop,
    paddingTop,
    paddingBottom: isRound ? centeringPadding : 10,
    paddingHorizontal: isRound ? Math.round(width / 15) : 9,
  };
  return { contentContainerStyle, initialOffset: paddingTop };
}

export function WatchScreen({
  onBack,
  firstPage,
  hasEdgeRing,
  children,
  actionNotice,
  mainAction,
  ...headerProps
}: WatchScreenProps) {
  const notices = use(ScreenNoticesContext);
  const listLayout = useListLayout(firstPage !== undefined);
  return (
    <SwipeBack onBack={onBack}>
      <WatchScrollView {...listLayout} hasEdgeRing={hasEdgeRing}>
        {firstPage ?? <WatchHeader {...headerProps} />}
        {actionNotice === undefined && notices}
        {children}
        {actionNotice}
        {mainAction && (
          <WatchItem>
            <Button {...mainAction} isLarge />
          </WatchItem>
        )}
      </WatchScrollView>
    </SwipeBack>
  );
}

interface WatchListScreenProps<Item> {
  title: string;
  onBack: () => void;
  list: FlatListProps<Item>;
}

/** A screen that is one virtualised list. */
export function WatchListScreen<Item>({ title, onBack, list }: WatchListScreenProps<Item>) {
  const listLayout = useListLayout(false);
  return (
    <SwipeBack onBack={onBack}>
      <FlatList
        {...list}
        ListHeaderComponent={<WatchHeader title={title} />}
        CellRendererComponent={WatchItem}
        renderScrollComponent={(props) => <WatchScrollView {...props} {...listLayout} />}
      />
    </SwipeBack>
  );
}
