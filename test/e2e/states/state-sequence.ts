import type { LaunchOptions, PreviewDriver } from '../support/preview-driver';

interface ScreenState {
  name: string;
  /** Limits the state to one form factor. The next state must not depend on it. */
  formFactor?: 'phone' | 'watch';
  /** Leads here from the previous state of the sequence. */
  enter?: (app: PreviewDriver) => Promise<void>;
  /** A text or an accessible name that shows that the state has been reached. */
  expectedText: string | RegExp;
}

/** States that one launch of the app visits in order, because a launch takes longer than several states. */
export interface StateSequence {
  launchOptions?: LaunchOptions;
  expectedErrorText?: string;
  states: ScreenState[];
}
