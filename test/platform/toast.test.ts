import * as burnt from 'burnt';
import { ToastAndroid } from 'react-native';

import { burntToast } from '../../src/platform/toast';
import { simulateDevice } from './device-types';

jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { SHORT: 0, LONG: 1, showWithGravityAndOffset: jest.fn() },
}));

const STORAGE_FULL_MESSAGE = 'Storage full — workout kept, try again';

it.each([
  ['Workout saved', 'SHORT'],
  [STORAGE_FULL_MESSAGE, 'LONG'],
])('shows "%s" as a %s Android toast', (message, durationName) => {
  burntToast.show(message, 'success');

  const [text, duration] = jest.mocked(ToastAndroid.showWithGravityAndOffset).mock.lastCall!;
  expect([text, duration]).toEqual([message, ToastAndroid[durationName]]);
});

it('shows a short message as an iOS toast', () => {
  simulateDevice('iphone');
  const showToast = jest.spyOn(burnt, 'toast').mockReturnValue();

  burntToast.show('Workout saved', 'success');

  expect(showToast).toHaveBeenCalledWith({ title: 'Workout saved', preset: 'done', duration: 2 });
});

it('shows a long message as an iOS alert, which wraps it', () => {
  simulateDevice('iphone');
  const showAlert = jest.spyOn(burnt, 'alert').mockReturnValue();

  burntToast.show(STORAGE_FULL_MESSAGE, 'error');

  expect(showAlert).toHaveBeenCalledWith({ title: STORAGE_FULL_MESSAGE, preset: 'error', duration: 4 });
});
