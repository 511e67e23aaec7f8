import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { colors } from '../../components/theme';
import { useWorkoutState } from '../common/runtime';
import { selectRepCount } from './use-active-set';

/** Longer sets share each segment between several reps. */
const MAX_SEGMENT_COUNT = 20;

function Segment({ requiredReps }: { requiredReps: number }) {
  const isReached = useWorkoutState((state) => selectRepCount(state) >= requiredReps);
  return <View style={[styles.segment, isReached && styles.reached]} />;
}

/** Progress towards the reps of the same set last time. */
export function RepTarget({ targetReps, caption }: { targetReps: number; caption: string }) {
  const segmentCount = Math.min(targetReps, MAX_SEGMENT_COUNT);
  return (
    <View style={styles.target}>
      <View style={styles.segments}>
        {Array.from({ length: segmentCount }, (_, index) => (
          <Segment key={index} requiredReps={(targetReps * (index + 1)) / segmentCount} />
        ))}
      </View>
      <Text variant="caption" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { gap: 12 },
  segments: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingHorizontal: 24 },
  segment: { flex: 1, maxWidth: 32, height: 8, borderRadius: 4, backgroundColor: colors.control },
  reached: { backgroundColor: colors.accent },
});
