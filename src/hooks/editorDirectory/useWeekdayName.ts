import { capitalizeText } from '@/utils/text';

import { useCityTime } from '../useCityTime';

/** Returns a function that names a day (0 is Monday) in full. */
export function useWeekdayName(): (day: number) => string {
  const { now, toCityClock } = useCityTime();
  return (day) =>
    capitalizeText(
      toCityClock(now)
        .day(day + 1)
        .format('dddd'),
    );
}
