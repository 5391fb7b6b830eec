import type { CityTime } from './cityTime';

const SATURDAY = 6;
const SUNDAY = 0;
export const DAY_MS = 24 * 60 * 60 * 1000;

interface EventTimes {
  startsAt: string;
  effectiveEndsAt: string;
}

interface ListedEvent extends EventTimes {
  status: string;
  coverThumbUrl: string | null;
}

/** Inclusive, in days from today. */
interface DayRange {
  first: number;
  last: number;
}

export interface ScheduleEntry<Event> {
  event: Event;
  /** The day that lists the event, counted from today. */
  dayOffset: number;
  isFirstOfDay: boolean;
  /** The day's first event that has a cover and is not cancelled. */
  isFeatured: boolean;
  /** The event began before the day that lists it. */
  isContinuing: boolean;
}

export function hasEventEnded(event: EventTimes, now: number): boolean {
  return Date.parse(event.effectiveEndsAt) <= now;
}

/** The end is exclusive, so an event that ends at midnight belongs to the day before. */
export function getLastInstant(event: EventTimes): number {
  return Date.parse(event.effectiveEndsAt) - 1;
}

/** False for a concert that only runs past midnight. */
export function isMultiDayEvent(event: EventTimes): boolean {
  return Date.parse(event.effectiveEndsAt) - Date.parse(event.startsAt) > DAY_MS;
}

/** The first and the last day of `period`. During a weekend, 'weekend' is what remains of it. */
export function getPeriodDays(
  period: 'today' | 'weekend' | 'any',
  { now, toCityClock }: CityTime,
): DayRange {
  if (period === 'any') return { first: 0, last: Infinity };
  const weekday = toCityClock(now).day();
  if (period === 'today' || weekday === SUNDAY) return { first: 0, last: 0 };
  return { first: SATURDAY - weekday, last: SATURDAY - weekday + 1 };
}

export function overlapsDays(
  event: EventTimes,
  { first, last }: DayRange,
  { countDaysFromToday }: CityTime,
): boolean {
  return (
    countDaysFromToday(event.startsAt) <= last && countDaysFromToday(getLastInstant(event)) >= first
  );
}

/**
 * Groups `events`, ordered by start, into days from `firstDayOffset`. A day lists its own events
 * before the continuing ones. A cached list may hold events that have ended; they are left out.
 */
export function buildSchedule<Event extends ListedEvent>(
  events: Event[],
  firstDayOffset: number,
  { now, countDaysFromToday }: CityTime,
): ScheduleEntry<Event>[] {
  const entries = events
    .filter((event) => !hasEventEnded(event, now))
    .filter((event) => countDaysFromToday(getLastInstant(event)) >= firstDayOffset)
    .map((event) => {
      const startOffset = countDaysFromToday(event.startsAt);
      const dayOffset = Math.max(startOffset, firstDayOffset);
      return { event, dayOffset, isContinuing: startOffset < dayOffset };
    })
    .sort((a, b) => a.dayOffset - b.dayOffset || Number(a.isContinuing) - Number(b.isContinuing));
  const featurable = entries.filter(
    ({ event }) => event.coverThumbUrl && event.status !== 'cancelled',
  );

  return entries.map((entry, index) => ({
    ...entry,
    isFirstOfDay: entry.dayOffset !== entries[index - 1]?.dayOffset,
    isFeatured: entry === featurable.find(({ dayOffset }) => dayOffset === entry.dayOffset),
  }));
}
