import type { CalendarAdapter } from '@/device/calendar';

export type FakeCalendar = CalendarAdapter;

export function createFakeCalendar(): FakeCalendar {
  return {};
}
