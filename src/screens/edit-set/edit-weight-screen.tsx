import { MissingWorkoutScreen } from '../root/not-found-screen';
import { WatchWeightPage } from '../weight/watch-weight-page';
import { useEditSet } from './use-edit-set';

/** Watch only: a phone changes the weight in place. */
export function EditWeightScreen() {
  const { model, isLoading } = useEditSet();
  return model ? <WatchWeightPage control={model.weight} /> : <MissingWorkoutScreen isLoading={isLoading} />;
}
