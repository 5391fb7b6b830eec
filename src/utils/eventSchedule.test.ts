import { createCityTime } from './cityTime';
import { buildSchedule, getPeriodDays } from './eventSchedule';

/** 13 January 2027 is a Wednesday. */
const toInstant = (dayAndTime) => `2027-01-${dayAndTime.replace(' ', 'T')}:00+05:00`;

function createClock(now = '13 12:00') {
  return createCityTime({ utcOffsetMinutes: 300, language: 'ru', now: Date.parse(toInstant(now)) });
}

function createEvent(start, end) {
  return { startsAt: toInstant(start), effectiveEndsAt: toInstant(end) };
}

test.each([
  ['13 19:00', '13 21:00', 0, [0]],
  ['14 00:00', '14 02:00', 0, [1]],
  ['01 10:00', '31 18:00', 0, [0]],
  ['01 10:00', '31 18:00', 3, [3]],
  ['13 10:00', '13 12:00', 0, []],
  ['15 23:30', '16 00:00', 3, []],
  ['15 23:30', '16 00:01', 3, [3]],
])(
  'an event from %s to %s, listed from day %i, is on days %j',
  (start, end, firstDay, expected) => {
    const entries = buildSchedule([createEvent(start, end)], firstDay, createClock());

    expect(entries.map(({ dayOffset }) => dayOffset)).toEqual(expected);
  },
);

test('a day lists its own events before the continuing ones', () => {
  const exhibition = createEvent('01 10:00', '31 18:00');
  const concert = createEvent('13 19:00', '13 21:00');
  const match = createEvent('14 15:00', '14 17:00');

  expect(buildSchedule([exhibition, concert, match], 0, createClock())).toMatchObject([
    { event: concert, isFirstOfDay: true },
    { event: exhibition, isFirstOfDay: false },
    { event: match, isFirstOfDay: true },
  ]);
});

test('a day features its first event that has a cover and is not cancelled', () => {
  const plain = createEvent('13 19:00', '13 21:00');
  const covered = { ...plain, coverThumbUrl: 'cover.jpg' };
  const events = [plain, { ...covered, status: 'cancelled' }, covered, { ...covered }];

  const entries = buildSchedule(events, 0, createClock());

  expect(entries.map(({ isFeatured }) => isFeatured)).toEqual([false, false, true, false]);
});

test.each([
  ['15 23:59', 1, 2],
  ['16 00:00', 0, 1],
  ['17 23:59', 0, 0],
  ['18 00:00', 5, 6],
])('on %s the weekend runs from day %i to day %i', (now, first, last) => {
  expect(getPeriodDays('weekend', createClock(now))).toEqual({ first, last });
});
