import { useBackInterception } from '../../components/hooks/use-back-interception';
import { useTheme } from '../../components/theme';
import { ResumeRedirect } from '../root/entry-redirects';
import { PhoneActiveSet } from './phone-active-set';
import { useActiveSet } from './use-active-set';
import { WatchActiveSet } from './watch-active-set';

export function ActiveSetScreen() {
  const { isWatch } = useTheme();
  const model = useActiveSet();
  // A wrist turn means Back on some watches.
  useBackInterception();
  if (!model) return <ResumeRedirect />;
  return isWatch ? <WatchActiveSet {...model} /> : <PhoneActiveSet {...model} />;
}
