import type { DoubleTapModule } from '../../modules/double-tap';
import type { DoubleTapEvent } from '../services/services';
import type { Subscribable } from '../services/subscription';

export function createDoubleTapGesture(doubleTap: DoubleTapModule | null): Subscribable<DoubleTapEvent> {
  return {
    subscribe(listener) {
      const subscription = doubleTap?.addListener('doubleTap', ({ t }) => listener({ type: 'doubleTap', t }));
      return () => subscription?.remove();
    },
  };
}
