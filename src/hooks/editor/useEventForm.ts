import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type EditorEvent,
  type EventCategory,
  type EventCreate,
  type EventStatus,
  type Position,
  useCreateEventMutation,
  useDeleteEventMutation,
  useUpdateEventMutation,
} from '@/services/generated';
import { getDraftKey } from '@/store/drafts';
import { createPublicationFields } from '@/utils/publicationFields';
import { createOptionalText, createRequiredText } from '@/utils/validation';

import { type EditorForm, useEditorForm } from './useEditorForm';

const MAX_VENUE_LENGTH = 200;
const MAX_PRICE_LENGTH = 100;
const MAX_URL_LENGTH = 2000;

export interface EventValues {
  title: string;
  descriptionMd: string;
  coverUrl: string | null;
  category: EventCategory | null;
  startsAt: string | null;
  endsAt: string | null;
  venueText: string;
  organization: { id: string; name: string } | null;
  position: Position | null;
  priceText: string;
  ticketUrl: string;
}

function createSchema(t: TFunction): z.ZodType<EventValues, EventValues> {
  const { title, markdown, coverUrl } = createPublicationFields(t);
  const required = t('common.validation.required');
  return z.object({
    title,
    descriptionMd: markdown,
    coverUrl,
    category: z.custom<EventCategory | null>().refine(Boolean, required),
    startsAt: z.string().nullable().refine(Boolean, required),
    endsAt: z.string().nullable(),
    venueText: createRequiredText(t, MAX_VENUE_LENGTH),
    organization: z.object({ id: z.string(), name: z.string() }).nullable(),
    position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    priceText: createOptionalText(t, MAX_PRICE_LENGTH),
    ticketUrl: createOptionalText(t, MAX_URL_LENGTH),
  });
}

function toFormValues(event: EditorEvent | undefined): EventValues {
  return {
    title: event?.title ?? '',
    descriptionMd: event?.descriptionMd ?? '',
    coverUrl: event?.coverUrl ?? null,
    category: event?.category ?? null,
    startsAt: event?.startsAt ?? null,
    endsAt: event?.endsAt ?? null,
    venueText: event?.venueText ?? '',
    organization: event?.organizationId
      ? { id: event.organizationId, name: event.organizationName ?? event.venueText }
      : null,
    position: event?.lat != null && event.lng != null ? { lat: event.lat, lng: event.lng } : null,
    priceText: event?.priceText ?? '',
    ticketUrl: event?.ticketUrl ?? '',
  };
}

function toRequestFields(values: EventValues, status: EventStatus): EventCreate {
  const { category, startsAt, organization, position, priceText, ticketUrl, ...rest } = values;
  if (!category || !startsAt) throw new Error('Validation passed without category or startsAt.');
  return {
    ...rest,
    ...position,
    category,
    startsAt,
    organizationId: organization?.id ?? null,
    priceText: priceText || null,
    ticketUrl: ticketUrl || null,
    status,
  };
}

/** The form of `event`, or of a new one. `submit` takes the status to save it with. */
export function useEventForm(event: EditorEvent | undefined): EditorForm<EventValues, EventStatus> {
  const { t } = useTranslation();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [deleteEvent] = useDeleteEventMutation();

  return useEditorForm<EventValues, EventStatus>({
    draftKey: getDraftKey('events', event?.id),
    schema: createSchema(t),
    storedValues: toFormValues(event),
    version: event?.version,
    save(values, version, status) {
      const fields = toRequestFields(values, status);
      return event && version
        ? updateEvent({ id: event.id, eventUpdate: { ...fields, version } }).unwrap()
        : createEvent({ eventCreate: fields }).unwrap();
    },
    remove: event && (() => deleteEvent({ id: event.id }).unwrap()),
  });
}
