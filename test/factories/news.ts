import type { NewsArticle } from '@/services/generated';

export function buildArticle(fields: Partial<NewsArticle> = {}): NewsArticle {
  return {
    id: 'article-1',
    title: 'Открылся новый мост',
    bodyMd: 'Движение уже запущено.',
    coverUrl: null,
    coverThumbUrl: null,
    scope: 'city',
    sourceLabel: null,
    status: 'published',
    publishedAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}
