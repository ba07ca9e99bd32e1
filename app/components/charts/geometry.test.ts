import { buildSegments, createValueScale } from './geometry';

test('a negative value is drawn below the zero line', () => {
  const { scale } = createValueScale([-200, 100], 0, 150);

  expect(scale(-200)).toBeGreaterThan(scale(0));
  expect(scale(-200)).toBeLessThanOrEqual(150);
});

test('only zeros put the zero line at the bottom', () => {
  const { scale, ticks } = createValueScale([0, 0], 0, 150);

  expect(ticks.map(scale)).toEqual([150]);
});

test('a negative part of a stack grows downwards from zero', () => {
  const series = ['10', '-4', '5'].map((value) => ({ values: [value] }));

  expect(buildSegments(series, true).flat()).toEqual([
    { start: 0, end: 10 },
    { start: 0, end: -4 },
    { start: 10, end: 15 },
  ]);
});
