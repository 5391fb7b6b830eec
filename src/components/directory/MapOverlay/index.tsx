import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { spacing } from '@/theme';

import { FilterChips } from '../FilterChips';

/** Floats its children and the filters over the top of the map. */
export function MapOverlay({
  search,
  children,
}: PropsWithChildren<{ search: DirectorySearch }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.md }]}>
      {children}
      <FilterChips search={search} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
