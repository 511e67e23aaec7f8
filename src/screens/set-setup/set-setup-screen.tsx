import { useTheme } from '../../components/theme';
import { NotFoundScreen } from '../root/not-found-screen';
import { useExerciseParameter } from '../common/navigation';
import { PhoneSetSetup } from './phone-set-setup';
import { WatchSetSetup } from './watch-set-setup';

export function SetSetupScreen() {
  const { isWatch } = useTheme();
  const exerciseId = useExerciseParameter();
  if (!exerciseId) return <NotFoundScreen />;
  return isWatch ? <WatchSetSetup exerciseId={exerciseId} /> : <PhoneSetSetup exerciseId={exerciseId} />;
}
