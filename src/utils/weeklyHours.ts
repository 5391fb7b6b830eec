import type { TFunction } from 'i18next';

/** Day 0 is Monday. A `close` earlier than `open` falls on the next day. */
interface Interval {
  day: number;
  open: string;
  close: string;
}

export interface HoursRow {
  days: number[];
  /** "Пн–Пт" */
  daysLabel: string;
  /** "09:00–13:00, 14:00–18:00" */
  hoursLabel: string;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
type Weekday = (typeof WEEKDAYS)[number];

export function formatDayHours(hours: Interval[], day: number, t: TFunction): string {
  const ranges = hours
    .filter((interval) => interval.day === day)
    .map(({ open, close }) => `${open}–${close}`)
    .sort();
  if (ranges.length === 0) return t('organization.hours.closed');
  return ranges.includes('00:00–24:00') ? t('organization.hours.allDay') : ranges.join(', ');
}

function formatDayRange(days: Weekday[], t: TFunction): string {
  if (days.length === WEEKDAYS.length) return t('organization.hours.everyDay');
  return days
    .filter((_day, index) => index === 0 || index === days.length - 1)
    .map((day) => t(`organization.hours.weekdays.${day}`))
    .join('–');
}

/** One row for each run of days with equal hours. Empty `hours` are unknown and give no rows. */
export function formatWeeklyHours(hours: Interval[], t: TFunction): HoursRow[] {
  if (hours.length === 0) return [];
  const runs: { days: Weekday[]; hoursLabel: string }[] = [];
  for (const day of WEEKDAYS) {
    const hoursLabel = formatDayHours(hours, day, t);
    const lastRun = runs.at(-1);
    if (lastRun?.hoursLabel === hoursLabel) lastRun.days.push(day);
    else runs.push({ days: [day], hoursLabel });
  }
  return runs.map((run) => ({ ...run, daysLabel: formatDayRange(run.days, t) }));
}
