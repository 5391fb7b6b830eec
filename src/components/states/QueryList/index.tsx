import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ScrollPage, useBottomPadding, useRefreshControl } from '@/components/layout/ScrollPage';
import { Button } from '@/components/ui/Button';
import type { RowPosition } from '@/components/ui/Card';
import type { ListState } from '@/hooks/usePagedQuery';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { spacing, type Theme } from '@/theme';

import { CacheBanner } from '../CacheBanner';
import { QueryPlaceholder } from '../QueryView';
import { StateMessage, type StateMessageProps } from '../StateMessage';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'numColumns' | 'contentContainerStyle' | 'ListHeaderComponentStyle'
> {
  query: ListState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, position: RowPosition & { index: number }) => ReactElement;
  /** Its action defaults to a refresh. */
  empty: StateMessageProps;
  skeleton?: ReactNode;
  /** Stays above the rows in every state: chips, segments and text inputs. */
  filters?: ReactNode;
  /** The list remounts when this changes, which puts reordered rows in reading order again. */
  listKey?: string;
  /** The list scrolls to its top when this changes, and keeps its rows mounted. */
  scrollKey?: string;
  /** Scrolls with the rows, and remounts when they appear. */
  header?: ReactNode;
  /** Space under the last row, for a floating button. */
  bottomSpace?: number;
}

/** A virtualized list with paging, pull to refresh, and its loading, empty, error and offline states. */
export function QueryList<Item>({ filters, listKey, ...props }: Props<Item>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.list}>
      {filters && <View style={styles.filters}>{filters}</View>}
      <ListContent key={listKey} {...props} />
    </View>
  );
}

function ListContent<Item>({
  query,
  getKey,
  renderItem,
  empty,
  skeleton,
  scrollKey,
  header,
  bottomSpace = 0,
  contentContainerStyle,
  ...listProps
}: Props<Item>): ReactNode {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refresh);
  const paddingBottom = useBottomPadding() + bottomSpace;
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollKey]);
  const items = query.data;

  if (!items?.length) {
    return (
      <ScrollPage onRefresh={query.refresh}>
        <CacheBanner query={query} />
        {header}
        {items ? (
          <StateMessage
            actions={[{ label: t('common.refresh'), onPress: query.refresh }]}
            {...empty}
          />
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )}
      </ScrollPage>
    );
  }

  return (
    <FlashList
      {...listProps}
      ref={list}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        renderItem(item, { index, isFirst: index === 0, isLast: index === items.length - 1 })
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <View />
          <CacheBanner query={query} />
          {header}
          <View />
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={query.hasNextPageFailed ? undefined : query.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // A refresh must reveal new rows at the top instead of holding the old first row in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

function NextPageStatus({ query }: { query: ListState<unknown> }): ReactNode {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isLoadingNextPage) {
    return (
      <ActivityIndicator
        color={colors.primary}
        accessibilityLabel={t('common.loading')}
        style={styles.footer}
      />
    );
  }
  return (
    query.hasNextPageFailed && (
      <Button
        label={t('common.retry')}
        variant="secondary"
        onPress={() => query.loadNextPage?.()}
        style={styles.footer}
      />
    )
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    list: { flex: 1 },
    // The negative margin cancels the list's own top gap; the padding keeps scrolled rows apart.
    filters: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      marginBottom: -spacing.sm,
      backgroundColor: colors.background,
      zIndex: 1,
    },
    content: { paddingHorizontal: spacing.gutter },
    // With the empty views at both ends, the gap also pads the header, once if it has no content.
    header: { gap: spacing.md },
    footer: { marginTop: spacing.lg },
  });
}
