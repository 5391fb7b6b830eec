import type { ReactNode } from 'react';

import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import type { QueryState } from '@/hooks/useCachedQuery';

import { CacheBanner } from '../CacheBanner';
import { ErrorMessage } from '../ErrorMessage';

interface PlaceholderProps {
  query: QueryState<unknown>;
  /** The shape of the content. Defaults to a card of rows. */
  skeleton?: ReactNode;
}

/** What stands in for a query that has no data yet: its error or a skeleton. */
export function QueryPlaceholder({
  query,
  skeleton = <SkeletonRows />,
}: PlaceholderProps): ReactNode {
  return query.error ? (
    <ErrorMessage error={query.error} onRetry={query.refresh} />
  ) : (
    <Skeleton>{skeleton}</Skeleton>
  );
}

interface Props<Data> extends PlaceholderProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and offline states of `query` around its content. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <CacheBanner query={query} />
      {children(query.data)}
    </>
  );
}
