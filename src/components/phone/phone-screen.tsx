import { type ReactNode, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { Text } from '../text';
import { PHONE_MARGIN } from '../theme';
import { PhoneFrame, type PhoneFrameProps, useBarTitleWidth } from './phone-frame';

/** The scroll offset at which the large title has passed under the navigation bar. */
const TITLE_COLLAPSE_OFFSET = 44;
const CONTENT_GAP = 12;

export interface PhoneScreenProps extends Omit<PhoneFrameProps, 'renderContent'> {
  title?: string;
  /** Replaces the large title. */
  header?: ReactNode;
  children: ReactNode;
}

/** A large title that moves into the navigation bar once it has scrolled away. */
function useCollapsingTitle(title: string | undefined) {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const barTitleWidth = useBarTitleWidth();
  return {
    largeTitle: title !== undefined && (
      <Text role="heading" variant="title">
        {title}
      </Text>
    ),
    barTitle: isCollapsed && (
      <Text aria-hidden variant="label" fitWidth={barTitleWidth} isCentered>
        {title}
      </Text>
    ),
    getScrollProps: (bottomInset: number) => ({
      contentContainerStyle: [styles.content, { paddingBottom: CONTENT_GAP + bottomInset }],
      indicatorStyle: 'white' as const,
      scrollEventThrottle: 32,
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        setIsCollapsed(event.nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET),
    }),
  };
}

export function PhoneScreen({ title, header, status, children, ...frameProps }: PhoneScreenProps) {
  const { largeTitle, barTitle, getScrollProps } = useCollapsingTitle(title);
  return (
    <PhoneFrame
      {...frameProps}
      status={status ?? barTitle}
      renderContent={(bottomInset) => (
        <ScrollView {...getScrollProps(bottomInset)} keyboardShouldPersistTaps="handled">
          {header ?? largeTitle}
          {children}
        </ScrollView>
      )}
    />
  );
}

/** A screen that ends in a virtualised list. `children` come between the title and the list. */
export function PhoneListScreen<Item>({
  title,
  list,
  children,
  ...frameProps
}: PhoneScreenProps & { list: FlatListProps<Item> }) {
  const { largeTitle, barTitle, getScrollProps } = useCollapsingTitle(title);
  const header = (
    <View style={styles.listHeader}>
      {largeTitle}
      {children}
    </View>
  );
  return (
    <PhoneFrame
      {...frameProps}
      status={barTitle}
      renderContent={(bottomInset) => (
        <FlatList {...getScrollProps(bottomInset)} {...list} ListHeaderComponent={header} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: CONTENT_GAP,
    paddingHorizontal: PHONE_MARGIN,
    paddingTop: 4,
  },
  listHeader: { gap: CONTENT_GAP },
});
