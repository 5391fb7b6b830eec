import type { EditorSummary } from './generated';

/** The number of items that await an editor's decision, in each queue and in total. */
export function countModerationItems(
  summary: EditorSummary,
): Record<'media' | 'reviews' | 'total', number> {
  const media = summary.pendingMediaCount + summary.reportedMediaCount;
  const reviews = summary.reportedReviewCount;
  return { media, reviews, total: media + reviews };
}
