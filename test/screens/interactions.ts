import './setup-environment';

import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { DoublePressGuard } from '../../src/components/double-press-guard';
import type { Display } from '../../src/services/display';
import { createRenderCounter } from './render-counter';

type Name = string | RegExp;

/** Covers the timeouts with which React Query and FlatList batch their updates. */
const LIBRARY_TIMEOUT_MS = 50;

export const renderCounter = createRenderCounter();

/** Runs `action` and waits until rendering stops. The app's own clock does not advance. */
export async function runAction(action?: () => unknown) {
  await act(async () => void action?.());
  let commitCount;
  do {
    commitCount = renderCounter.getCommitCount();
    await act(() => jest.advanceTimersByTimeAsync(LIBRARY_TIMEOUT_MS));
  } while (renderCounter.getCommitCount() > commitCount);
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

/** The accessible names that match `pattern`, from the top of the screen. */
export function listButtonLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByRole('button')
    .map((button) => button.props.accessibilityLabel)
    .filter((label) => pattern.test(label));
}

/** One tap for each name, on the first button that has it. */
export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressElement(screen.getAllByRole('button', { name })[0]!);
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  expect(element).toBeEnabled();
  await runAction(() => fireEvent.press(element));
}

/** Both presses arrive before the screen has changed. */
export async function doublePressButton(name: Name) {
  const button = getButton(name);
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Replaces the field's text, one character at a time. */
export async function typeText(label: string, text: string) {
  for (let length = Math.min(1, text.length); length <= text.length; length++) {
    await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length)));
  }
}

export function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([message]) => message);
}

/** A deep link that arrives while the app is running. */
export function openLink(href: Href) {
  return runAction(() => router.navigate(href));
}

/** Sends the swipe to the visible screen's gesture, if it has one. */
export function swipeRight(distanceDp: number) {
  const detector = screen
    .UNSAFE_queryAllByType(GestureDetector)
    .find((element) => !isHiddenFromAccessibility(element));
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX: distanceDp }));
  return runAction(() => detector && fireGestureHandler(detector.props.gesture, events));
}

export function navigateBack(display: Display) {
  return display.shape === 'phone' ? pressButtons('Back') : swipeRight(display.width / 2);
}

/** `fireEvent` does no hit test, so the overlay that absorbs a second press is looked up instead. */
export function areTouchesBlocked() {
  return screen.UNSAFE_queryAllByType(DoublePressGuard).some((guard) => guard.children.length > 0);
}
