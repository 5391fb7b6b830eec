export interface TimeRange {
  open: string;
  close: string;
}

/** Day 0 is Monday. */
export interface DayInterval extends TimeRange {
  day: number;
}

export type ParsedTimeRange = TimeRange | 'invalid' | 'empty';

export type DayMode = 'intervals' | 'allDay' | 'closed';

export const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const ALL_DAY_RANGE: TimeRange = { open: '00:00', close: '24:00' };
export const DEFAULT_RANGE: TimeRange = { open: '09:00', close: '18:00' };
const LUNCH_BREAK = { start: '13:00', end: '14:00' };

/** Reads `9`, `930`, `0930`, `9:30` or `9.30` as `HH:MM`, up to `24:00`; anything else gives null. */
export function parseTimeInput(text: string): string | null {
  const [, hours, minutes = '00'] = /^(\d{1,2})(?:[:., ]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  if (hours === undefined) return null;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  return time <= '24:00' ? time : null;
}

export function parseTimeRange(texts: TimeRange): ParsedTimeRange {
  const open = parseTimeInput(texts.open);
  const close = parseTimeInput(texts.close);
  if (open === null || close === null || open === '24:00') return 'invalid';
  return open === close ? 'empty' : { open, close };
}

export function isOvernight({ open, close }: TimeRange): boolean {
  return close < open && close !== '00:00';
}

export function getDayRanges(hours: DayInterval[], day: number): TimeRange[] {
  return hours
    .filter((interval) => interval.day === day)
    .map(({ open, close }) => ({ open, close }));
}

export function getDayMode(ranges: TimeRange[]): DayMode {
  if (ranges.length === 0) return 'closed';
  const isAllDay = ranges.some(
    ({ open, close }) => open === ALL_DAY_RANGE.open && close === ALL_DAY_RANGE.close,
  );
  return isAllDay ? 'allDay' : 'intervals';
}

/** Returns `hours` with the intervals of each of `days` replaced by `ranges`. */
export function replaceDays(
  hours: DayInterval[],
  days: number[],
  ranges: TimeRange[],
): DayInterval[] {
  const sortedRanges = [...ranges].sort((first, second) => first.open.localeCompare(second.open));
  return WEEK_DAYS.flatMap((day) =>
    (days.includes(day) ? sortedRanges : getDayRanges(hours, day)).map((range) => ({
      day,
      ...range,
    })),
  );
}

/** Splits the range that contains the usual lunch hour; without one, appends a blank range. */
export function insertBreak(ranges: TimeRange[]): TimeRange[] {
  const splitRanges = ranges.flatMap((texts) => {
    const range = parseTimeRange(texts);
    if (typeof range === 'string' || range.open >= LUNCH_BREAK.start) return [texts];
    if (range.close <= LUNCH_BREAK.end && range.close > range.open) return [texts];
    return [
      { open: range.open, close: LUNCH_BREAK.start },
      { open: LUNCH_BREAK.end, close: range.close },
    ];
  });
  return splitRanges.length > ranges.length ? splitRanges : [...ranges, { open: '', close: '' }];
}
