import * as v from 'valibot';

import { getPreference } from '../domain/preferences';
import { ExercisePreferenceSchema, type Settings, SettingsSchema } from '../domain/schemas';
import type { AlertScheduler } from './alert-scheduler';
import type { ControllerContext } from './controller-context';
import type { WorkoutController } from './workout-controller';

/** Each action validates first: an invalid value in the store would make every later write fail. */
export function createSettingsActions(
  { store, persistence }: ControllerContext,
  alertScheduler: AlertScheduler,
): Pick<WorkoutController, 'updatePreference' | 'updateSettings' | 'restoreSettings'> {
  function applySettings(changes: Partial<Settings>): void {
    const previous = store.getState().settings;
    const settings = v.parse(SettingsSchema, { ...previous, ...changes });
    store.setState({ settings });
    const affectsAlert = settings.haptics !== previous.haptics || settings.sound !== previous.sound;
    if (affectsAlert) alertScheduler.rescheduleAlert();
  }

  return {
    async updatePreference(exerciseId, changes) {
      const { preferences, settings } = store.getState();
      const previous = getPreference(preferences, exerciseId, settings.unit);
      const preference = v.parse(ExercisePreferenceSchema, { ...previous, ...changes, exerciseId });
      store.setState({ preferences: { ...preferences, [exerciseId]: preference } });
      return persistence.writeState(changes.countMode ? 'action' : 'input');
    },

    async updateSettings(changes) {
      applySettings(changes);
      return persistence.writeState('action');
    },

    async restoreSettings(settings, preferences) {
      v.parse(v.array(ExercisePreferenceSchema), Object.values(preferences));
      applySettings(settings);
      store.setState({ preferences: { ...store.getState().preferences, ...preferences } });
      return persistence.writeState('action');
    },
  };
}
