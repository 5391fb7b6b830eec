import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, use, useState } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

/** The height of the home bar, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : insets.bottom;
}

/** The space under scrolled content. */
export function useBottomPadding(): number {
  return spacing.lg + useBottomInset();
}

/** Spins only for the user's own pull, not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={async () => {
        setIsRefreshing(true);
        await onRefresh();
        setIsRefreshing(false);
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

interface Props extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content, with the gutter and a gap between its children. */
export function ScrollPage({ onRefresh, children }: Props): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
