import * as burnt from 'burnt';
import { ToastAndroid } from 'react-native';

import { burntToast } from '../../src/platform/toast';
import { STORAGE_FULL_MESSAGE } from '../../src/workout/workout-controller';
import { simulateDevice } from './simulate-device';

jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { SHORT: 0, LONG: 1, showWithGravityAndOffset: jest.fn() },
}));

it.each([
  ['Workout saved', 'SHORT'],
  [STORAGE_FULL_MESSAGE, 'LONG'],
])('shows "%s" as a %s Android toast', (message, durationName) => {
  burntToast.show(message, 'success');

  const [text, duration] = jest.mocked(ToastAndroid.showWithGravityAndOffset).mock.lastCall!;
  expect([text, duration]).toEqual([message, ToastAndroid[durationName]]);
});

it('shows a short message with an icon on iOS', () => {
  simulateDevice('iphone');
  const showToast = jest.spyOn(burnt, 'toast').mockReturnValue();

  burntToast.show('Workout saved', 'success');

  expect(showToast).toHaveBeenCalledWith({ title: 'Workout saved', preset: 'done', duration: 2 });
});

it('gives a long message the full width of an iOS toast', () => {
  simulateDevice('iphone');
  const showToast = jest.spyOn(burnt, 'toast').mockReturnValue();

  burntToast.show(STORAGE_FULL_MESSAGE, 'error');

  expect(showToast).toHaveBeenCalledWith({ title: STORAGE_FULL_MESSAGE, preset: 'none', duration: 4 });
});
