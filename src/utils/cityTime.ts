import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/kk';
import 'dayjs/locale/ru';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';

import type { Language } from '@/locales';

dayjs.extend(utc);

export type Instant = string | number | Date;

interface CityTimeOptions {
  utcOffsetMinutes: number;
  language: Language;
  now: number;
  t: TFunction;
}

export interface CityTime {
  /** Milliseconds since the epoch. */
  now: number;
  /** The city's wall clock at `instant`, held in UTC mode so that the phone's zone has no effect. */
  toCityClock: (instant: Instant) => Dayjs;
  /** Calendar days from today in the city; yesterday is -1. */
  countDaysFromToday: (instant: Instant) => number;
  /** "14:05" */
  formatTime: (instant: Instant) => string;
  /** "10 января", with the year unless it is the current one. */
  formatDate: (instant: Instant) => string;
  /** "воскресенье, 10 января" */
  formatDateWithWeekday: (instant: Instant) => string;
  /** "сегодня, 14:05" or "10 января, 14:05" */
  formatDateTime: (instant: Instant) => string;
  /** "25 минут назад" within the last hour, otherwise as `formatDateTime`. */
  formatAge: (instant: Instant) => string;
}

const DAY_NAME_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' } as const;

/** Formats from the city's fixed offset, because old phones still hold UTC+6 for Asia/Almaty. */
export function createCityTime({ utcOffsetMinutes, language, now, t }: CityTimeOptions): CityTime {
  function toCityClock(instant: Instant): Dayjs {
    return dayjs.utc(instant).add(utcOffsetMinutes, 'minute').locale(language);
  }

  function countDaysFromToday(instant: Instant): number {
    return toCityClock(instant).startOf('day').diff(toCityClock(now).startOf('day'), 'day');
  }

  function formatTime(instant: Instant): string {
    return toCityClock(instant).format('HH:mm');
  }

  function formatDate(instant: Instant): string {
    const clock = toCityClock(instant);
    const isThisYear = clock.year() === toCityClock(now).year();
    return clock.format(t(`common.time.formats.${isThisYear ? 'date' : 'dateWithYear'}`));
  }

  function formatDateWithWeekday(instant: Instant): string {
    return toCityClock(instant).format(t('common.time.formats.dateWithWeekday'));
  }

  function formatDateTime(instant: Instant): string {
    const dayCount = countDaysFromToday(instant);
    const isNamedDay = dayCount === -1 || dayCount === 0 || dayCount === 1;
    const day = isNamedDay ? t(`common.time.${DAY_NAME_KEYS[dayCount]}`) : formatDate(instant);
    return `${day}, ${formatTime(instant)}`;
  }

  function formatAge(instant: Instant): string {
    const minuteCount = dayjs(now).diff(instant, 'minute');
    if (minuteCount === 0) return t('common.time.justNow');
    if (minuteCount < 0 || minuteCount >= 60) return formatDateTime(instant);
    return t('common.time.minutesAgo', { count: minuteCount });
  }

  return {
    now,
    toCityClock,
    countDaysFromToday,
    formatTime,
    formatDate,
    formatDateWithWeekday,
    formatDateTime,
    formatAge,
  };
}

/** "0:42" */
export function formatDuration(totalSeconds: number): string {
  return dayjs.utc(Math.round(totalSeconds) * 1000).format('m:ss');
}
