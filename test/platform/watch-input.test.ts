import { EventEmitter } from 'expo';
import { PixelRatio } from 'react-native';

import { createCrown } from '../../src/platform/crown';
import { createDoubleTapGesture } from '../../src/platform/double-tap-gesture';

it('converts rotary pixels to a downward distance in dp', () => {
  const nativeModule = new EventEmitter();
  const listener = jest.fn();
  createCrown(nativeModule).subscribe(listener);

  nativeModule.emit('rotaryScroll', { scrollPx: -24 * PixelRatio.get() });

  expect(listener.mock.calls).toEqual([[{ deltaDp: 24 }]]);
});

it('forwards a system gesture with its time', () => {
  const nativeModule = new EventEmitter();
  const listener = jest.fn();
  createDoubleTapGesture(nativeModule).subscribe(listener);

  nativeModule.emit('doubleTap', { t: 1234 });

  expect(listener.mock.calls).toEqual([[{ type: 'doubleTap', t: 1234 }]]);
});

describe.each([
  ['rotaryScroll', createCrown],
  ['doubleTap', createDoubleTapGesture],
])('the %s adapter', (eventName, createAdapter) => {
  it('removes its native listener on unsubscribe', () => {
    const nativeModule = new EventEmitter();
    const unsubscribe = createAdapter(nativeModule).subscribe(jest.fn());

    unsubscribe();

    expect(nativeModule.listenerCount(eventName)).toBe(0);
  });

  it('accepts a subscriber on iOS, which has no such module', () => {
    const unsubscribe = createAdapter(null).subscribe(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});
