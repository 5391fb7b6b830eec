import type { CalendarAdapter, CalendarEvent } from '@/device/calendar';

export interface FakeCalendar extends CalendarAdapter {
  isPermissionDenied: boolean;
  savedEvents: CalendarEvent[];
}

export function createFakeCalendar(): FakeCalendar {
  const calendar: FakeCalendar = {
    isPermissionDenied: false,
    savedEvents: [],
    async openEventForm(event) {
      if (calendar.isPermissionDenied) return 'denied';
      calendar.savedEvents.push(event);
      return 'saved';
    },
  };
  return calendar;
}
