import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonBlock, SkeletonLines } from '../Skeleton';

import { radii } from '@/theme';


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
