import { type ReactNode, useState } from 'react';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryPlaceholder } from '@/components/states/QueryView';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import type { QueryState } from '@/hooks/useCachedQuery';
import type { QueryOptions } from '@/hooks/useOfflineCopy';
import { radii, sizes } from '@/theme';

/** The options of the query that a form edits. */
export const EDITOR_RECORD_OPTIONS: QueryOptions = {
  persist: false,
  refetchOnMountOrArgChange: true,
};

const SKELETON_HEIGHTS = [sizes.field, sizes.field, 4 * sizes.field, sizes.field];

interface Props<Data> {
  query: QueryState<Data>;
  children: (record: Data) => ReactNode;
}

/** Shows a form once its record has loaded, and keeps it even if the record is then deleted. */
export function RecordLoader<Data>({ query, children }: Props<Data>): ReactNode {
  const [record, setRecord] = useState(query.data);
  if (query.data !== undefined && query.data !== record) setRecord(query.data);
  if (record !== undefined) return children(record);
  return (
    <ScrollPage>
      <QueryPlaceholder
        query={query}
        skeleton={SKELETON_HEIGHTS.map((height, index) => (
          <SkeletonBlock key={index} height={height} radius={radii.field} />
        ))}
      />
    </ScrollPage>
  );
}
