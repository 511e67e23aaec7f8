import { PhoneScreen, type PhoneScreenProps } from './phone/phone-screen';
import { useTheme } from './theme';
import { WatchScreen, type WatchScreenProps } from './watch/watch-screen';

/** A scrolling screen in the form factor's own style. Each ignores the props that only the other has. */
export function Screen(props: PhoneScreenProps & WatchScreenProps) {
  return useTheme().isWatch ? <WatchScreen {...props} /> : <PhoneScreen {...props} />;
}
