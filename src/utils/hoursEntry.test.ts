import fc from 'fast-check';

import { insertBreak, parseTimeInput, parseTimeRange, replaceDays } from './hoursEntry';

function createRanges(text: string) {
  return text.split(' ').map((range) => {
    const [open, close] = range.split('-');
    return { open, close };
  });
}

test.each([
  ['9', '09:00'],
  ['21', '21:00'],
  ['130', '01:30'],
  ['0930', '09:30'],
  ['9.30', '09:30'],
  ['24', '24:00'],
  ['2401', null],
  ['960', null],
  ['9:5', null],
  ['', null],
])('the time %j reads as %j', (text, expected) => {
  expect(parseTimeInput(text)).toBe(expected);
});

test('a parsed time parses to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,2}:?\d{0,2}$/), (text) => {
      const time = parseTimeInput(text);
      return time === null || parseTimeInput(time) === time;
    }),
  );
});

test.each([
  ['20', '2', { open: '20:00', close: '02:00' }],
  ['9', '900', 'empty'],
  ['24', '5', 'invalid'],
])('the range from %j to %j reads as %j', (open, close, expected) => {
  expect(parseTimeRange({ open, close })).toEqual(expected);
});

test.each([
  ['9-18', '09:00-13:00 14:00-18:00'],
  ['9-2', '09:00-13:00 14:00-02:00'],
  ['9-14', '9-14 -'],
  ['9-13 14-18', '9-13 14-18 -'],
])('a break turns %s into %s', (ranges, expected) => {
  expect(insertBreak(createRanges(ranges))).toEqual(createRanges(expected));
});

test('copied hours replace those of the chosen days only', () => {
  const [morning, evening] = createRanges('09:00-13:00 18:00-22:00');
  const hours = [0, 1].map((day) => ({ day, ...morning }));

  expect(replaceDays(hours, [6, 1], [evening])).toEqual([
    { day: 0, ...morning },
    { day: 1, ...evening },
    { day: 6, ...evening },
  ]);
});
