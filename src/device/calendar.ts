export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface CalendarAdapter {
  /** Opens the system's event form, filled in. Android never reports whether the user saved it. */
  openEventForm: (event: CalendarEvent) => Promise<'saved' | 'closed' | 'denied'>;
}
