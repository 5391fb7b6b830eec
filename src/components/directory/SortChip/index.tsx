import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useUserPosition } from '@/hooks/useUserPosition';
import type { SearchSort } from '@/services/generated';
import { selectIsOnline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';

export interface SortProps {
  sort: SearchSort;
  onChangeSort: (sort: SearchSort) => void;
}

/** Hidden when location is denied, and offline, where a cached list keeps its order. */
export function SortChip({ sort, onChangeSort }: SortProps): ReactNode {
  const { t } = useTranslation();
  const { status, position, requestPosition } = useUserPosition();
  const isOnline = useAppSelector(selectIsOnline);
  if (status === 'denied' || !isOnline) return null;

  const isSelected = sort === 'distance' && position !== undefined;
  async function toggleSort(): Promise<void> {
    if (isSelected) onChangeSort('rating');
    else if (position ?? (await requestPosition())) onChangeSort('distance');
  }

  return (
    <Chip
      label={t('directory.filters.nearestFirst')}
      icon={isSelected ? 'checkmark' : 'swap-vertical'}
      isSelected={isSelected}
      onPress={toggleSort}
    />
  );
}
