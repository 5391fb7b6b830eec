import type { OwnReview } from '@/services/generated';

export function buildReview(fields: Partial<OwnReview> = {}): OwnReview {
  return {
    id: 'review-1',
    organizationId: 'organization-1',
    organizationName: 'Шипа',
    userId: 'user-2',
    authorName: 'Данияр',
    stars: 5,
    text: 'Всегда есть нужные лекарства.',
    status: 'visible',
    createdAt: '2027-01-01T00:00:00Z',
    updatedAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}
