import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../services/services-context';
import { layout } from './layout';
import { colors } from './theme';

/** Most reads end sooner, and a spinner that flashes makes them look slower. */
const APPEARANCE_DELAY_MS = 250;

export function Spinner() {
  const { clock } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => clock.setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS), [clock]);
  return (
    <View style={[layout.center, styles.area]}>
      {isVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, minHeight: 80 } });
