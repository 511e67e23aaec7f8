import { Notice } from '../../components/notice';
import { useTheme } from '../../components/theme';
import { STORAGE_FULL_MESSAGE } from '../../workout/workout-controller';
import { formatSet } from '../shared/format';
import { useController, useDisplayUnit, useWorkoutState } from '../shared/runtime';

export function WorkoutNotices() {
  const { isWatch } = useTheme();
  const controller = useController();
  const unit = useDisplayUnit();
  const hasUnwrittenChanges = useWorkoutState((state) => state.hasUnwrittenChanges);
  const deletedSet = useWorkoutState((state) => state.deletedSet);
  return (
    <>
      {hasUnwrittenChanges && (
        <Notice
          icon="storage"
          message={STORAGE_FULL_MESSAGE}
          action={{ label: 'Try again', onPress: controller.retryWrite }}
        />
      )}
      {/* A watch offers Undo on Edit Set instead, because a notice could be scrolled out of view. */}
      {deletedSet && !isWatch && (
        <Notice
          icon="delete"
          message={`Deleted ${formatSet(deletedSet, unit)}`}
          action={{ label: 'Undo', onPress: controller.undoDeleteSet }}
          isWarning={false}
        />
      )}
    </>
  );
}
