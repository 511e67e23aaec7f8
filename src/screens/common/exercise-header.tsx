import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { MuscleThumbnail } from '../../components/phone/muscle-picture';
import { Text } from '../../components/text';
import { PHONE_MARGIN, useTheme } from '../../components/theme';
import { type ExerciseId, getExercise } from '../../domain/exercises';

const THUMBNAIL_SIZE = 72;
const GAP = 16;

/** A phone screen's title, beside the exercise's muscle picture. */
export function ExerciseHeader({ exerciseId, subtitle }: { exerciseId: ExerciseId; subtitle: string }) {
  const titleWidth = useTheme().width - 2 * PHONE_MARGIN - THUMBNAIL_SIZE - GAP;
  return (
    <View style={[layout.row, styles.header]}>
      <MuscleThumbnail exerciseId={exerciseId} size={THUMBNAIL_SIZE} isDeferred={false} />
      <View style={styles.text}>
        <Text role="heading" variant="title" fitWidth={titleWidth}>
          {getExercise(exerciseId).name}
        </Text>
        <Text color="secondary">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, marginBottom: 4 },
  text: { flex: 1, gap: 2 },
});
