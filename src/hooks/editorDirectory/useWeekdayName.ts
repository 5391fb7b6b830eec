import { useCityTime } from '../useCityTime';

/** Returns a function that names a day (0 is Monday) in full (`dddd`) or briefly (`dd`). */
export function useWeekdayName(): (day: number, format: 'dddd' | 'dd') => string {
  const { now, toCityClock } = useCityTime();
  return (day, format) => {
    const name = toCityClock(now)
      .day(day + 1)
      .format(format);
    return name.charAt(0).toUpperCase() + name.slice(1);
  };
}
