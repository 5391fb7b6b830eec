import { useCityTime } from '../useCityTime';

/** Returns a function that names a day (0 is Monday) in full. */
export function useWeekdayName(): (day: number) => string {
  const { now, toCityClock } = useCityTime();
  return (day) => {
    const name = toCityClock(now)
      .day(day + 1)
      .format('dddd');
    return name.charAt(0).toUpperCase() + name.slice(1);
  };
}
