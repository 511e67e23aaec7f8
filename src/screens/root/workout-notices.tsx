import type { PropsWithChildren } from 'react';

import { Notice } from '../../components/notice';
import { ScreenNoticesContext } from '../../components/screen-notices';
import { useTheme } from '../../components/theme';
import { STORAGE_FULL_MESSAGE } from '../../workout/workout-controller';
import { formatSet } from '../common/format';
import { useController, useDisplayUnit, useWorkoutState } from '../common/runtime';

export function WorkoutNoticesProvider({ children }: PropsWithChildren) {
  const { isWatch } = useTheme();
  const controller = useController();
  const unit = useDisplayUnit();
  const hasUnwrittenChanges = useWorkoutState((state) => state.hasUnwrittenChanges);
  // A watch offers Undo on Edit Set instead, because a notice could be scrolled out of view.
  const deletedSet = useWorkoutState((state) => (isWatch ? null : state.deletedSet));

  const notices = (hasUnwrittenChanges || deletedSet) && (
    <>
      {hasUnwrittenChanges && (
        <Notice
          icon="storage"
          message={STORAGE_FULL_MESSAGE}
          action={{ label: 'Try again', onPress: controller.retryWrite }}
        />
      )}
      {deletedSet && (
        <Notice
          icon="delete"
          message={`Deleted ${formatSet(deletedSet, unit)}`}
          action={{ label: 'Undo', onPress: controller.undoDeleteSet }}
          isWarning={false}
        />
      )}
    </>
  );
  return <ScreenNoticesContext value={notices}>{children}</ScreenNoticesContext>;
}
