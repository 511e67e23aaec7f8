import { router } from 'expo-router';

import { Badge } from '../../components/badge';
import { ListRow } from '../../components/list-row';
import { MuscleThumbnail } from '../../components/phone/muscle-picture';
import { useTheme } from '../../components/theme';
import { joinDetails, joinLabel } from '../common/format';
import type { ExerciseRowModel } from './use-exercise-sections';

export function ExerciseRow({ exercise, lastTime }: ExerciseRowModel) {
  const { isWatch } = useTheme();
  const isTapOnly = exercise.countMode === 'tap';
  const phoneSubtitle = lastTime ? joinDetails(lastTime.topSet, lastTime.date) : exercise.equipment;
  const subtitle = isWatch ? lastTime?.topSet : phoneSubtitle;
  return (
    <ListRow
      title={exercise.name}
      subtitle={subtitle}
      label={joinLabel(exercise.name, subtitle, isTapOnly && 'tap counting')}
      leading={!isWatch && <MuscleThumbnail exerciseId={exercise.id} />}
      trailing={
        isTapOnly && (
          <Badge icon="tap" color="rest">
            Tap
          </Badge>
        )
      }
      hasChevron={!isTapOnly}
      onPress={() => router.navigate(`/setup/${exercise.id}`)}
    />
  );
}
