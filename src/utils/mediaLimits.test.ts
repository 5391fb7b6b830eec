import { findExceededLimit } from './mediaLimits';

const MEGABYTE = 1024 * 1024;

test.each([
  ['photo', 10 * MEGABYTE, null, undefined],
  ['photo', 10 * MEGABYTE + 1, null, 'photoSize'],
  ['video', 100 * MEGABYTE, 61, undefined],
  ['video', 100 * MEGABYTE + 1, 10, 'videoSize'],
  ['video', MEGABYTE, 61.5, 'videoDuration'],
  ['video', MEGABYTE, null, undefined],
])('a %s of %i bytes and %s s exceeds %s', (type, byteCount, durationSec, expected) => {
  expect(findExceededLimit({ type, byteCount, durationSec })?.name).toBe(expected);
});
