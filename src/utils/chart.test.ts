import fc from 'fast-check';

import { findNearestIndex, scaleToFrame } from './chart';

const FRAME = { width: 110, height: 60, inset: 5 };

test('the first sample is at the left and the highest at the top', () => {
  const samples = [
    { x: 0, y: 470 },
    { x: 1, y: 475 },
    { x: 4, y: 480 },
  ];

  expect(scaleToFrame(samples, FRAME)).toEqual([
    { x: 5, y: 55 },
    { x: 30, y: 30 },
    { x: 105, y: 5 },
  ]);
});

test('every series stays inside the frame, also a constant one', () => {
  const series = fc.array(fc.record({ x: fc.nat(), y: fc.nat(3) }), { minLength: 1 });
  fc.assert(
    fc.property(series, (samples) =>
      scaleToFrame(samples, FRAME).every(({ x, y }) => x >= 5 && x <= 105 && y >= 5 && y <= 55),
    ),
  );
});

test.each([
  [-20, 0],
  [4, 0],
  [6, 1],
  [500, 2],
])('a finger at x=%d selects the point at index %d', (x, expected) => {
  const points = [0, 10, 100].map((pointX) => ({ x: pointX, y: 0 }));

  expect(findNearestIndex(points, x)).toBe(expected);
});
