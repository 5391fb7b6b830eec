import { buildSession } from './account';
import { buildArticle } from './news';

import type {
  EditorEvent,
  EditorNewsArticle,
  EditorSummary,
  ModeratedMedia,
  ModeratedReview,
} from '@/services/generated';

const CREATED_AT = '2027-01-01T00:00:00Z';

export const EDITOR_SESSION = buildSession({ id: 'editor-1', role: 'editor' });

export function buildEditorSummary(fields: Partial<EditorSummary> = {}): EditorSummary {
  return {
    pendingMediaCount: 0,
    reportedMediaCount: 0,
    reportedReviewCount: 0,
    staleOfficeCount: 0,
    draftNewsCount: 0,
    draftEventCount: 0,
    untranslatedCategoryCount: 0,
    ...fields,
  };
}

export function buildEditorArticle(fields: Partial<EditorNewsArticle> = {}): EditorNewsArticle {
  return { ...buildArticle(), updatedAt: CREATED_AT, version: 1, ...fields };
}

export function buildEditorEvent(fields: Partial<EditorEvent> = {}): EditorEvent {
  return {
    id: 'event-1',
    title: 'Вечер джаза',
    descriptionMd: '',
    category: 'other',
    startsAt: '2099-03-01T14:00:00Z',
    endsAt: null,
    effectiveEndsAt: '2099-03-01T19:00:00Z',
    venueText: 'Набережная',
    organizationId: null,
    organizationName: null,
    lat: null,
    lng: null,
    priceText: null,
    ticketUrl: null,
    coverUrl: null,
    coverThumbUrl: null,
    status: 'published',
    updatedAt: CREATED_AT,
    version: 1,
    ...fields,
  };
}

const AUTHOR_FIELDS = {
  userId: 'author-1',
  authorName: 'Данияр',
  createdAt: CREATED_AT,
  reportCount: 0,
  isAuthorSuspended: false,
};

export function buildModeratedMedia(fields: Partial<ModeratedMedia> = {}): ModeratedMedia {
  return {
    ...AUTHOR_FIELDS,
    id: 'media-1',
    type: 'photo',
    caption: 'Закат над рекой',
    durationSec: null,
    status: 'pending',
    fileId: 'file-1',
    thumbId: 'thumb-1',
    fileUrl: 'https://example.com/file.jpg',
    thumbUrl: 'https://example.com/thumb.jpg',
    width: 1600,
    height: 1200,
    isConverting: false,
    rejectReason: null,
    ...fields,
  };
}

export function buildModeratedReview(fields: Partial<ModeratedReview> = {}): ModeratedReview {
  return {
    ...AUTHOR_FIELDS,
    id: 'review-1',
    organizationId: 'organization-1',
    organizationName: 'Кофейня',
    stars: 1,
    text: 'Ужасно',
    status: 'reported',
    updatedAt: CREATED_AT,
    reportCount: 3,
    ...fields,
  };
}
