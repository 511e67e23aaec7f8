import { parseWorkout } from '../../src/transfer/backup-workout';
import { createWorkout } from '../builders';
import { createBackupText } from './transfer-fixture';

it("sorts a backup entry's sets by their order", async () => {
  const workout = createWorkout({ sets: [{ reps: 10 }, { reps: 7 }] });
  const [entry] = JSON.parse(await createBackupText([workout])).workouts;

  expect(parseWorkout({ ...entry, sets: entry.sets.toReversed() }, 0)).toEqual(workout);
});
