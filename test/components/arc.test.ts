import { createOpenRectanglePath, createArcPath } from '../../src/components/arc';

describe('createArcPath', () => {
  it('draws a full circle as two halves, clockwise from 12 o’clock', () => {
    const { path } = createArcPath({ center: 50, radius: 40, startDegrees: 0, sweepDegrees: 360 });

    expect(path).toBe('M 50.00 10.00 A 40 40 0 0 1 50.00 90.00 A 40 40 0 0 1 50.00 10.00');
  });

  it('measures the swept part of the circumference', () => {
    const { length } = createArcPath({ center: 50, radius: 40, startDegrees: 30, sweepDegrees: 90 });

    expect(length).toBeCloseTo(62.83);
  });
});

describe('createOpenRectanglePath', () => {
  it('measures three sides when the corners are square', () => {
    expect(createOpenRectanglePath(120, 70, 10, 0).length).toBe(50 + 100 + 50);
  });

  it('measures a half circle when the corners leave no straight part', () => {
    expect(createOpenRectanglePath(120, 70, 10, 50).length).toBeCloseTo(Math.PI * 50);
  });
});
