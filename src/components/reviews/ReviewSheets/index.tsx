import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useMemo,
  useState,
} from 'react';

import {
  ContentActionsSheet,
  type ReportableContent,
} from '@/components/moderation/ContentActionsSheet';
import { useAccountState } from '@/hooks/useAccountState';
import { useSignIn } from '@/hooks/useSignIn';
import { type ReviewItem, useReportReviewMutation } from '@/services/generated';

import { ReviewSheet } from '../ReviewSheet';

interface ReviewedOrganization {
  id: string;
  name: string;
}

interface ReviewActions {
  /** Opens the user's own review of `organization`, after the sign-in for a guest. */
  openReviewForm: (organization: ReviewedOrganization) => void;
  /** Offers to report another user's review or to block its author. */
  openReviewMenu: (review: ReviewItem) => void;
}

const ReviewActionsContext = createContext<ReviewActions | null>(null);

export function useReviewActions(): ReviewActions {
  const actions = use(ReviewActionsContext);
  if (!actions) throw new Error('useReviewActions was called outside ReviewSheets.');
  return actions;
}

/** Holds a screen's review sheets above its rows, which a list recycles and a refetch replaces. */
export function ReviewSheets({ children }: PropsWithChildren): ReactNode {
  const { requireSignIn } = useSignIn();
  const [reportReview] = useReportReviewMutation();
  const [organization, setOrganization] = useAccountState<ReviewedOrganization>();
  const [content, setContent] = useState<ReportableContent | null>(null);

  const actions = useMemo<ReviewActions>(
    () => ({
      openReviewForm: (target) => requireSignIn(() => setOrganization(target)),
      openReviewMenu: ({ id, userId, authorName }) =>
        setContent({
          kind: 'review',
          authorId: userId,
          authorName,
          sendReport: () => reportReview({ id }).unwrap(),
        }),
    }),
    [reportReview, requireSignIn, setOrganization],
  );

  return (
    <ReviewActionsContext value={actions}>
      {children}
      {organization && (
        <ReviewSheet organization={organization} onClose={() => setOrganization(null)} />
      )}
      <ContentActionsSheet content={content} onClose={() => setContent(null)} />
    </ReviewActionsContext>
  );
}
