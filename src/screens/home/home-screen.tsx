import { useTheme } from '../../components/theme';
import { PhoneHome } from './phone-home';
import { useHome } from './use-home';
import { WatchHome } from './watch-home';

export function HomeScreen() {
  const model = useHome();
  return useTheme().isWatch ? <WatchHome {...model} /> : <PhoneHome {...model} />;
}
