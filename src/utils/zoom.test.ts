import fc from 'fast-check';

import { clampZoom, MAX_SCALE, NO_ZOOM, zoomAtPoint } from './zoom';

const FRAME = { width: 400, height: 800 };

test('zooming keeps the content under the focus in place', () => {
  const focuses = fc.record({ x: fc.nat(FRAME.width), y: fc.nat(FRAME.height) });
  fc.assert(
    fc.property(focuses, fc.double({ min: 0.1, max: 10, noNaN: true }), (focus, factor) => {
      const { scale, x, y } = zoomAtPoint(NO_ZOOM, factor, focus, FRAME);

      expect(200 + (focus.x - 200) * scale + x).toBeCloseTo(focus.x);
      expect(400 + (focus.y - 400) * scale + y).toBeCloseTo(focus.y);
    }),
  );
});

test.each([
  [0.2, 1],
  [100, MAX_SCALE],
])('a factor of %d gives the scale %d', (factor, expected) => {
  expect(zoomAtPoint(NO_ZOOM, factor, { x: 0, y: 0 }, FRAME).scale).toBe(expected);
});

test('a picture moves only as far as it overflows the frame', () => {
  const zoom = clampZoom({ scale: 2, x: 999, y: 999 }, { width: 1600, height: 1200 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
