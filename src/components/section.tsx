import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from './phone/card';
import { Text } from './text';
import { useTheme } from './theme';
import { WatchItem } from './watch/watch-item';

function SectionTitle({ children }: { children: string }) {
  const { isWatch } = useTheme();
  return (
    <WatchItem>
      <Text role="heading" variant="tag" color="secondary" isCentered={isWatch} style={styles.title}>
        {children}
      </Text>
    </WatchItem>
  );
}

/** A group of `ListRow`s. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  const { isWatch } = useTheme();
  const heading = title !== undefined && <SectionTitle>{title}</SectionTitle>;
  if (isWatch) {
    return (
      <>
        {heading}
        {children}
      </>
    );
  }
  return (
    <View style={styles.phoneSection}>
      {heading}
      <RowCard>{children}</RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 4 },
  phoneSection: { gap: 10 },
});
