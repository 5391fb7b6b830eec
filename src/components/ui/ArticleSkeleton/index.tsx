import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme';

import { SkeletonBlock, SkeletonLines } from '../Skeleton';

export function ArticleSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={190} radius={radii.card} />
      <SkeletonBlock height={26} />
      <SkeletonBlock height={26} width="60%" />
      <View>
        <SkeletonLines />
      </View>
    </>
  );
}
