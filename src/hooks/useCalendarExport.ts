import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import type { EventDetail } from '@/services/generated';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

/** A calendar entry needs an end, which an event may lack. */
const DEFAULT_DURATION_MS = 2 * 60 * 60 * 1000;

interface CalendarExport {
  addToCalendar: () => Promise<void>;
  isPermissionDenied: boolean;
}

export function useCalendarExport(event: EventDetail): CalendarExport {
  const { t } = useTranslation();
  const { calendar } = useDevice();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function addToCalendar(): Promise<void> {
    try {
      const outcome = await calendar.openEventForm({
        title: event.title,
        startDate: new Date(event.startsAt),
        endDate: new Date(event.endsAt ?? Date.parse(event.startsAt) + DEFAULT_DURATION_MS),
        location: event.venueText,
        notes: [event.priceText, event.ticketUrl].filter(Boolean).join('\n'),
      });
      setIsPermissionDenied(outcome === 'denied');
      if (outcome === 'saved') showSuccessToast(t('events.calendar.saved'));
    } catch {
      showErrorToast(t('events.calendar.failed'));
    }
  }

  return { addToCalendar, isPermissionDenied };
}
