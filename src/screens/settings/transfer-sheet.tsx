import { match } from 'ts-pattern';

import { Button } from '../../components/button';
import { Confirmation } from '../../components/confirmation';
import { ProgressBar } from '../../components/phone/progress-bar';
import { Sheet } from '../../components/phone/sheet';
import type { RestorePlan } from '../../transfer/backup-restore';
import { formatCount } from '../common/format';
import type { TransferModel } from './use-transfer';

function describePlan({ newWorkouts, existingWorkoutCount }: RestorePlan): string {
  const setCount = newWorkouts.reduce((total, workout) => total + workout.sets.length, 0);
  const sentences = [
    newWorkouts.length > 0
      ? `Adds ${formatCount(newWorkouts.length, 'workout')} with ${formatCount(setCount, 'set')}.`
      : 'Adds no workouts.',
    existingWorkoutCount > 0 &&
      `Skips ${formatCount(existingWorkoutCount, 'workout')} already on this phone.`,
    'Applies the backup’s settings.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function TransferSheet({ state, onClose, onRestore }: TransferModel) {
  return match(state)
    .with(null, () => null)
    .with({ step: 'working' }, ({ title, fraction }) => (
      <Sheet title={title} message="Keep the app open until this is done.">
        <ProgressBar label={title} fraction={fraction} />
      </Sheet>
    ))
    .with({ step: 'confirming' }, ({ plan }) => (
      <Confirmation
        title="Restore this backup?"
        message={describePlan(plan)}
        action={{ label: 'Restore', onPress: () => onRestore(plan) }}
        onCancel={onClose}
      />
    ))
    .with({ step: 'ended' }, ({ title, message }) => (
      <Sheet title={title} message={message} onClose={onClose}>
        <Button label="OK" tone="neutral" isLarge onPress={onClose} />
      </Sheet>
    ))
    .exhaustive();
}
