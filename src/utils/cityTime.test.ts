import { createTranslator } from '@/locales';

import { createCityTime } from './cityTime';

// 01:00 on Monday in the city, while it is still Sunday in UTC.
const NOW = Date.parse('2027-01-10T20:00:00Z');

function createTime(language) {
  const { t } = createTranslator(language);
  return createCityTime({ utcOffsetMinutes: 300, language, now: NOW, t });
}

test.each([
  ['2027-01-10T19:59:30Z', 'только что'],
  ['2027-01-10T19:39:00Z', '21 минуту назад'],
  ['2027-01-10T19:38:00Z', '22 минуты назад'],
  ['2027-01-10T19:35:00Z', '25 минут назад'],
  ['2027-01-10T19:00:00Z', 'сегодня, 00:00'],
  ['2027-01-10T18:59:00Z', 'вчера, 23:59'],
  ['2027-01-11T19:00:00Z', 'завтра, 00:00'],
  ['2027-01-02T09:20:00Z', '2 января, 14:20'],
  ['2026-12-30T09:20:00Z', '30 декабря 2026, 14:20'],
])('the age of %s reads "%s"', (instant, expected) => {
  expect(createTime('ru').formatAge(instant)).toBe(expected);
});

test.each([
  ['ru', 'понедельник, 11 января'],
  ['kk', '11 қаңтар, дүйсенбі'],
])('the weekday in %s follows city time', (language, expected) => {
  expect(createTime(language).formatDateWithWeekday(NOW)).toBe(expected);
});
