import { useTheme } from '../../components/theme';
import { MissingWorkoutScreen } from '../root/not-found-screen';
import { PhoneEditSet } from './phone-edit-set';
import { useEditSet } from './use-edit-set';
import { WatchEditSet } from './watch-edit-set';

export function EditSetScreen() {
  const { isWatch } = useTheme();
  const { model, isLoading } = useEditSet();
  if (!model) return <MissingWorkoutScreen isLoading={isLoading} />;
  return isWatch ? <WatchEditSet {...model} /> : <PhoneEditSet {...model} />;
}
