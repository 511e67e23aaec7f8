import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';

import type { ExerciseId } from '../../domain/exercises';
import type { WorkoutSet } from '../../domain/schemas';
import { getExerciseIds } from '../../domain/workout-queries';
import { layout } from '../layout';
import { colors } from '../theme';
import { BODY_PARTS, EXERCISE_MUSCLES, type Muscle } from './muscles';

/** The width of the library's picture at scale 1. */
const BODY_WIDTH = 200;

function getPartColors(exerciseIds: ExerciseId[]) {
  const uses = exerciseIds.map((exerciseId) => EXERCISE_MUSCLES[exerciseId]);
  function getColor(part: Muscle) {
    if (uses.some(({ primary }) => primary.includes(part))) return colors.accent;
    return uses.some(({ secondary }) => secondary.includes(part)) ? colors.accentDim : colors.muted;
  }
  return BODY_PARTS.map((part) => ({ slug: part, color: getColor(part) }));
}

/** The front and back of a body, with the muscles of `sets` highlighted. */
export const MuscleMap = memo(function MuscleMap({ sets, width }: { sets: WorkoutSet[]; width: number }) {
  const bodyProps = {
    data: getPartColors(getExerciseIds(sets)),
    scale: width / 2 / BODY_WIDTH,
    border: 'none',
  };
  return (
    <View aria-hidden style={[layout.ignoreTouches, styles.map]}>
      <Body {...bodyProps} side="front" />
      <Body {...bodyProps} side="back" />
    </View>
  );
});

interface MuscleThumbnailProps {
  exerciseId: ExerciseId;
  size?: number;
  /** The pictures are most of a list's render time, so by default they follow in an interruptible render. */
  isDeferred?: boolean;
}

export const MuscleThumbnail = memo(function MuscleThumbnail({
  exerciseId,
  size = 48,
  isDeferred = true,
}: MuscleThumbnailProps) {
  const isBodyRendered = useDeferredValue(true, !isDeferred);
  const { crop } = EXERCISE_MUSCLES[exerciseId];
  const scale = size / crop.size;
  const position = { left: (size - BODY_WIDTH * scale) / 2, top: size / 2 - crop.centerY * scale };
  // Every part is several native views, so those outside the crop are not rendered.
  const hiddenParts = BODY_PARTS.filter((part) => !crop.visibleParts.includes(part));
  return (
    <View
      aria-hidden
      style={[layout.ignoreTouches, styles.thumbnail, { width: size, height: size, borderRadius: size / 4 }]}
    >
      <View style={[styles.body, position]}>
        {isBodyRendered && (
          <Body
            data={getPartColors([exerciseId])}
            side={crop.side}
            scale={scale}
            border="none"
            hiddenParts={hiddenParts}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { flexDirection: 'row' },
  thumbnail: { overflow: 'hidden', backgroundColor: colors.control },
  body: { position: 'absolute' },
});
