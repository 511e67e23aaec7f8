import { format } from 'node:util';

let mockIsMotionReduced = false;

// expo-router's testing library replaces Reanimated with this module, whose stubs lack hooks that the screens
// use. The real library runs instead, with the reduced-motion setting under the test's control.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useReducedMotion: () => mockIsMotionReduced,
    // Jest's ScrollView has no native view to observe.
    useScrollOffset: () => reanimated.useSharedValue(0),
  };
});

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.clearAllMocks();
  mockIsMotionReduced = false;
  consoleMessages = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// React reports faults such as a missing key or an update outside `act` only through the console.
afterEach(() => expect(consoleMessages).toEqual([]));

// React's development build captures a stack for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 6;

export function enableReducedMotion() {
  mockIsMotionReduced = true;
}
