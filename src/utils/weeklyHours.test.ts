import fc from 'fast-check';

import { createTranslator } from '@/locales';

import { formatWeeklyHours } from './weeklyHours';

const { t } = createTranslator('ru');

function buildHours(days, open, close) {
  return days.map((day) => ({ day, open, close }));
}

test.each([
  ['no hours', [], []],
  [
    'seven equal days',
    buildHours([0, 1, 2, 3, 4, 5, 6], '09:00', '21:00'),
    ['Ежедневно 09:00–21:00'],
  ],
  ['whole days', buildHours([0, 1, 2, 3, 4, 5, 6], '00:00', '24:00'), ['Ежедневно круглосуточно']],
  [
    'a working week',
    [...buildHours([0, 1, 2, 3, 4], '09:00', '18:00'), ...buildHours([5], '10:00', '15:00')],
    ['Пн–Пт 09:00–18:00', 'Сб 10:00–15:00', 'Вс выходной'],
  ],
  [
    'equal days that are not adjacent',
    buildHours([0, 2], '09:00', '18:00'),
    ['Пн 09:00–18:00', 'Вт выходной', 'Ср 09:00–18:00', 'Чт–Вс выходной'],
  ],
  [
    'unsorted intervals of one day',
    [...buildHours([0], '14:00', '18:00'), ...buildHours([0], '09:00', '13:00')],
    ['Пн 09:00–13:00, 14:00–18:00', 'Вт–Вс выходной'],
  ],
  [
    'an overnight interval',
    buildHours([6], '20:00', '02:00'),
    ['Пн–Сб выходной', 'Вс 20:00–02:00'],
  ],
])('the week is formatted for %s', (_name, hours, expected) => {
  const rows = formatWeeklyHours(hours, t);

  expect(rows.map((row) => `${row.daysLabel} ${row.hoursLabel}`)).toEqual(expected);
});

test('the rows cover each day once, in order', () => {
  const interval = fc.record({
    day: fc.integer({ min: 0, max: 6 }),
    open: fc.constantFrom('00:00', '09:00'),
    close: fc.constantFrom('18:00', '24:00'),
  });

  fc.assert(
    fc.property(fc.array(interval, { minLength: 1 }), (hours) => {
      expect(formatWeeklyHours(hours, t).flatMap((row) => row.days)).toEqual([0, 1, 2, 3, 4, 5, 6]);
    }),
  );
});
