import { createResampler, FRAME_MS } from '../../src/counting/resampler';
import { createStrokeDetector } from '../../src/counting/stroke-detector';
import { VERTICAL_SIGNAL } from '../../src/counting/velocity-signals';

function createFrame(index, magnitudeG = 1) {
  return {
    timeMs: 1000 + index * FRAME_MS,
    x: magnitudeG,
    y: 0,
    z: 0,
    magnitudeG,
    roughnessG: 0,
    rotation: 0,
  };
}

function getVerticalVelocities(magnitudesG) {
  const velocities = [];
  const signal = VERTICAL_SIGNAL.createSignal((velocity) => velocities.push(velocity));
  magnitudesG.forEach((magnitudeG, index) => signal.addFrame(createFrame(index, magnitudeG)));
  signal.flush();
  return velocities;
}

function detectStrokes(velocities) {
  const strokes = [];
  const detector = createStrokeDetector(0.1, (stroke) => strokes.push(stroke));
  velocities.forEach((velocity, index) => detector.addVelocity(velocity, createFrame(index)));
  return strokes;
}

describe('the resampler', () => {
  it('reports the mean of each interval, however the samples are spaced', () => {
    const means = [];
    const addSample = createResampler((_timeMs, meanX) => means.push(meanX));

    for (const t of [0, 7, 50, 250]) addSample({ t, ax: t, ay: 0, az: 0 });

    expect(means).toEqual([40, 120, 200].map((mean) => expect.closeTo(mean)));
  });
});

describe('the vertical velocity', () => {
  it('is reported once for each frame', () => {
    expect(getVerticalVelocities(Array(20).fill(1))).toHaveLength(20);
  });

  it('does not drift under a calibration error', () => {
    expect(getVerticalVelocities(Array(500).fill(1.05)).at(-1)).toBeCloseTo(0);
  });

  it('peaks where upward acceleration turns to braking', () => {
    const rest = Array(50).fill(1);

    const velocities = getVerticalVelocities([
      ...rest,
      ...Array(6).fill(1.2),
      ...Array(6).fill(0.8),
      ...rest,
    ]);

    expect(velocities.indexOf(Math.max(...velocities))).toBe(55);
  });
});

describe('the stroke detector', () => {
  it('splits the signal where it reverses', () => {
    expect(detectStrokes([0.5, 0.5, -0.5, -0.5, 0])).toMatchObject([{ direction: 1 }, { direction: -1 }]);
  });

  it('measures the amplitude as the distance travelled', () => {
    expect(detectStrokes([...Array(10).fill(0.5), 0])[0].amplitude).toBeCloseTo(0.4);
  });

  it('ignores motion below the start speed', () => {
    expect(detectStrokes([0.09, -0.09, 0.09, 0])).toEqual([]);
  });

  it('keeps one stroke through a dip just below the start speed', () => {
    expect(detectStrokes([0.2, 0.08, 0.2, 0])).toHaveLength(1);
  });
});
