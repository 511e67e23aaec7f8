import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { estimateTextWidth } from '../../src/components/font-metrics';
import { TARGET_SIZE } from '../../src/components/theme';
import {
  createAppFixture,
  createDetailFixture,
  createRestFixture,
  createSetFixture,
  DISPLAYS,
  PHONE,
  WATCH,
} from './app-fixture';
import { getButton, pressButtons, runAction, swipeRight, typeText } from './interactions';

const WEIGHT_FIELD = 'Weight in kg';

/** On the screen that has the weight stepper for the next set of Bench Press. */
function createWeightFixture(display, { weight = 60, unit = 'kg' } = {}) {
  const initialUrl = display === WATCH ? '/next-weight?exerciseId=bench-press' : '/setup/bench-press';
  return createRestFixture(display, { initialUrl, sets: [{ weight, unit }], settings: { unit } });
}

describe('a typed weight', () => {
  it.each([
    { text: '65,5', expectedLabel: 'Set 2 · 65.5 kg' },
    { text: '999.5', expectedLabel: 'Set 2 · 999.5 kg' },
    { text: '', expectedLabel: 'Set 2' },
  ])('of "$text" starts "$expectedLabel"', async ({ text, expectedLabel }) => {
    await createWeightFixture(PHONE);

    await typeText(WEIGHT_FIELD, text);
    await pressButtons('Start set');

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it.each([
    { text: '6..', expectedMessage: /^Enter a number/ },
    { text: '1000', expectedMessage: /999\.5/ },
    { text: '62.3', expectedMessage: /steps of 0\.5/ },
  ])('of "$text" shows an error and disables Start set', async ({ text, expectedMessage }) => {
    await createWeightFixture(PHONE);

    await typeText(WEIGHT_FIELD, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getButton('Start set')).toBeDisabled();
  });

  it('that is invalid disables Next set on Rest', async () => {
    await createRestFixture(PHONE);
    await pressButtons('Skip');

    await typeText(WEIGHT_FIELD, '1000');

    expect(getButton('Next set')).toBeDisabled();
  });

  it('that is invalid leaves the earlier weight in effect, not its own valid prefix', async () => {
    await createWeightFixture(PHONE);
    await typeText(WEIGHT_FIELD, '1000');

    await pressButtons('Increase weight');

    expect(screen.getByLabelText(WEIGHT_FIELD)).toHaveDisplayValue('62.5');
  });
});

describe.each(DISPLAYS)('the weight stepper on a $shape', (display) => {
  function getWeight(): number {
    if (display === PHONE) return Number(screen.getByLabelText(/^Weight in/).props.value);
    return Number(screen.getByText(/^[\d.]+$/).props.children);
  }

  const holdButton = (name: string) => runAction(() => fireEvent(getButton(name), 'longPress'));

  it('adds 5 lb in one tap', async () => {
    await createWeightFixture(display, { weight: 135, unit: 'lb' });

    await pressButtons('Increase weight');

    expect(getWeight()).toBe(140);
  });

  describe('while a button is held', () => {
    /** Renders between repeats, as a device does. Returns the change of weight. */
    async function advanceOneSecond(app) {
      const initialWeight = getWeight();
      for (let index = 0; index < 10; index++) await app.advanceTime(100);
      return getWeight() - initialWeight;
    }

    it('accelerates', async () => {
      const app = await createWeightFixture(display);
      await holdButton('Increase weight');

      const firstChange = await advanceOneSecond(app);
      const secondChange = await advanceOneSecond(app);

      expect(firstChange).toBeGreaterThan(0);
      expect(secondChange).toBeGreaterThanOrEqual(2 * firstChange);
    });

    it('stops at the release', async () => {
      const app = await createWeightFixture(display);
      await holdButton('Increase weight');

      await runAction(() => fireEvent(getButton('Increase weight'), 'pressOut'));

      expect(await advanceOneSecond(app)).toBe(0);
    });

    it('stops at "no weight", where the disabled button reports no release', async () => {
      const app = await createWeightFixture(display, { weight: 2.5 });
      await holdButton('Decrease weight');
      expect(getButton('Decrease weight')).toBeDisabled();

      await pressButtons('Increase weight');

      expect(await advanceOneSecond(app)).toBe(0);
    });
  });
});

it('reaches every 0.5 kg on a watch with the fine step', async () => {
  await createWeightFixture(WATCH);

  await pressButtons(/change step size/, 'Increase weight');

  expect(screen.getByText('60.5')).toBeVisible();
});

it('shrinks the longest weight on a watch to fit between its buttons', async () => {
  await createWeightFixture(WATCH, { weight: 999.5, unit: 'lb' });

  const { fontSize } = StyleSheet.flatten(screen.getByText('999.5').props.style);

  expect(estimateTextWidth('999.5', fontSize)).toBeLessThan(WATCH.width - 2 * TARGET_SIZE);
});

it.each(DISPLAYS)('limits a note to 100 characters on a $shape, and shows its length', async (display) => {
  await createDetailFixture(display);
  await pressButtons('Add a note');

  await typeText('Note', 'Ok');

  expect(screen.getByLabelText('Note')).toHaveProp('maxLength', 100);
  expect(screen.getByText('2 / 100')).toBeVisible();
});

describe('the crown', () => {
  async function turnCrown({ crown }, deltasDp: number[]) {
    for (const deltaDp of deltasDp) await runAction(() => crown.emit({ deltaDp }));
  }

  it.each([
    { behaviour: 'sums small events into one step', deltasDp: [8, 8, 8, 8], expectedTime: '1:45' },
    { behaviour: 'makes one step for one large event', deltasDp: [-120], expectedTime: '1:15' },
    { behaviour: 'stops at the minimum', deltasDp: Array(7).fill(-20), expectedTime: '0:15' },
    { behaviour: 'stops at the maximum', deltasDp: Array(16).fill(20), expectedTime: '5:00' },
  ])('$behaviour of the rest time', async ({ deltasDp, expectedTime }) => {
    const app = await createAppFixture(WATCH, { initialUrl: '/rest-time?exerciseId=squat' });

    await turnCrown(app, deltasDp);

    // The first match is the time of day.
    expect(screen.getAllByText(/^\d:\d\d$/)[1]).toHaveTextContent(expectedTime);
  });

  it('does not turn the stepper of a covered screen', async () => {
    const app = await createRestFixture(WATCH);
    await pressButtons(/^Edit set/, 'Weight, 60 kg');

    await turnCrown(app, [20]);
    await pressButtons('Done', 'Done');

    expect(getButton('Edit set, 62.5 kg × 8')).toBeVisible();
  });

  it('scrolls a list within its content', async () => {
    const app = await createAppFixture(WATCH);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    await runAction(() => fireEvent(scrollView, 'contentSizeChange', WATCH.width, WATCH.height + 100));
    const scrollTo = jest.mocked(scrollView.instance.scrollTo).mockClear();

    await turnCrown(app, [40, 40, 40, -500]);

    expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual([40, 80, 100, 0]);
  });
});

describe('a swipe right on a watch', () => {
  it.each([
    { distanceDp: 30, expectedPathname: '/settings' },
    { distanceDp: 100, expectedPathname: '/' },
  ])('of $distanceDp dp on Settings ends on $expectedPathname', async ({ distanceDp, expectedPathname }) => {
    const app = await createAppFixture(WATCH, { initialUrl: '/settings' });

    await swipeRight(distanceDp);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('exits the app from Home', async () => {
    const app = await createAppFixture(WATCH);

    await swipeRight(100);

    expect(app.systemNavigation.exitCount).toBe(1);
  });

  it('does nothing on Active Set', async () => {
    const app = await createSetFixture(WATCH, 'squat');

    await swipeRight(100);

    expect(app.getPathname()).toBe('/active-set');
    expect(app.systemNavigation.exitCount).toBe(0);
  });
});
