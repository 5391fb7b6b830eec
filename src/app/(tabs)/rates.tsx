import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MarketSegment } from '@/components/rates/MarketSegment';
import { OfficesSegment } from '@/components/rates/OfficesSegment';
import { OfficialSegment } from '@/components/rates/OfficialSegment';

export default function RatesScreen(): ReactNode {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  if (segment === 'market') return <MarketSegment />;
  if (segment === 'official') return <OfficialSegment />;
  return <OfficesSegment />;
}
