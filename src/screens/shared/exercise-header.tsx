import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { MuscleThumbnail } from '../../components/phone/muscle-picture';
import { Text } from '../../components/text';
import { type ExerciseId, getExercise } from '../../domain/exercises';

/** A phone screen's title, beside the exercise's muscle picture. */
export function ExerciseHeader({ exerciseId, subtitle }: { exerciseId: ExerciseId; subtitle: string }) {
  return (
    <View style={[layout.row, styles.header]}>
      <MuscleThumbnail exerciseId={exerciseId} size={72} />
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {getExercise(exerciseId).name}
        </Text>
        <Text color="secondary">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, marginBottom: 4 },
  text: { flex: 1, gap: 2 },
});
