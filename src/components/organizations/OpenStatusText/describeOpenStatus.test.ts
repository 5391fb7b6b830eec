import { createTranslator } from '@/locales';
import { createCityTime } from '@/utils/cityTime';

import { describeOpenStatus } from './describeOpenStatus';

const { t } = createTranslator('ru');
// Monday, 20:00 in the city.
const now = Date.parse('2027-01-11T15:00:00Z');
const cityTime = createCityTime({ utcOffsetMinutes: 300, language: 'ru', now, t });

test.each([
  ['open', null, 'Круглосуточно'],
  ['open', '2027-01-11T17:00:00Z', 'Открыто до 22:00'],
  ['open', '2027-01-11T16:00:00Z', 'Открыто до 21:00'],
  ['open', '2027-01-11T15:25:00Z', 'Закроется через 25 минут'],
  ['open', '2027-01-11T15:00:01Z', 'Закроется через 1 минуту'],
  ['open', '2027-01-11T15:00:00Z', 'График неизвестен'],
  ['closed', '2027-01-12T04:00:00Z', 'Закрыто до 09:00'],
  ['closed', '2027-01-13T04:00:00Z', 'Закрыто до ср, 09:00'],
  ['closed', '2027-01-11T04:00:00Z', 'График неизвестен'],
  ['unknown', null, 'График неизвестен'],
])('%s until %s reads "%s"', (state, changesAt, expected) => {
  expect(describeOpenStatus({ state, changesAt }, cityTime, t).text).toBe(expected);
});
