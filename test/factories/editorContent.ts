import type {
  EditorEvent,
  EditorNewsArticle,
  EditorSummary,
  ModeratedMedia,
  ModeratedReview,
} from '@/services/generated';

import { buildSession } from './account';
import { buildEvent } from './events';
import { buildMedia } from './media';
import { buildArticle } from './news';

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
  return { ...buildEvent(), updatedAt: CREATED_AT, version: 1, ...fields };
}

const AUTHOR_FIELDS = {
  userId: 'author-1',
  authorName: 'Данияр',
  createdAt: CREATED_AT,
  reportCount: 0,
  isAuthorSuspended: false,
};

export function buildModeratedMedia(fields: Partial<ModeratedMedia> = {}): ModeratedMedia {
  return { ...buildMedia({ status: 'pending' }), ...AUTHOR_FIELDS, ...fields };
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
