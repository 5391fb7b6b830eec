import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';

const MAX_SOURCE_COUNT = 6;

/** The source labels of the latest news items, to fill the field with one press. */
export function RecentSources({ onSelect }: { onSelect: (label: string) => void }): ReactNode {
  const { data } = useCachedQuery(api.endpoints.listEditorNews, {}, { persist: false });
  const labels = [...new Set(data?.items.flatMap((article) => article.sourceLabel || []))];
  return (
    labels.length > 0 && (
      <ChipRow>
        {labels.slice(0, MAX_SOURCE_COUNT).map((label) => (
          <Chip key={label} label={label} onPress={() => onSelect(label)} />
        ))}
      </ChipRow>
    )
  );
}
