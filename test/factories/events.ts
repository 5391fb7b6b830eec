import type { EventDetail } from '@/services/generated';

const HOUR_MS = 60 * 60 * 1000;

/** An ISO instant `hourCount` hours from now. */
export function getInstantAfter(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

export function buildEvent(fields: Partial<EventDetail> = {}): EventDetail {
  const endsAt = fields.endsAt ?? getInstantAfter(50);
  return {
    id: 'event-1',
    title: 'Вечер симфонической музыки',
    descriptionMd: 'В программе Чайковский.',
    category: 'theatre',
    startsAt: getInstantAfter(48),
    endsAt,
    effectiveEndsAt: endsAt,
    venueText: 'Филармония',
    organizationId: null,
    organizationName: null,
    lat: null,
    lng: null,
    priceText: null,
    ticketUrl: null,
    coverUrl: null,
    coverThumbUrl: null,
    status: 'published',
    ...fields,
  };
}
