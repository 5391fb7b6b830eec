import type { CalendarAdapter } from '../calendar';

export const calendar: CalendarAdapter = {};
