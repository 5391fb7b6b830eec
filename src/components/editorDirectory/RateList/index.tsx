import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useRefreshControl } from '@/components/layout/ScrollPage';
import type { CellNavigation } from '@/hooks/editorDirectory/useCellNavigation';
import type { EditorOfficeRate } from '@/services/generated';
import { sizes, spacing } from '@/theme';
import { getRateKey } from '@/utils/rateEntry';

import { RateRow } from '../RateRow';

interface Props {
  rates: EditorOfficeRate[];
  navigation: CellNavigation;
  /** The list scrolls to `key` whenever it receives a new object. */
  scrollTarget: { key: string } | undefined;
  footerHeight: number;
  empty: ReactElement;
  onRemove: (rate: EditorOfficeRate) => void;
  onRefresh: () => Promise<void>;
}

/** A `FlatList`, because a recycling list would hand the focused input to another office. */
export function RateList({
  rates,
  navigation,
  scrollTarget,
  footerHeight,
  empty,
  onRemove,
  onRefresh,
}: Props): ReactNode {
  const list = useRef<FlatList<EditorOfficeRate>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const reachedTarget = useRef(scrollTarget);

  useEffect(() => {
    if (scrollTarget === reachedTarget.current) return;
    reachedTarget.current = scrollTarget;
    const index = rates.findIndex((rate) => getRateKey(rate) === scrollTarget?.key);
    if (index >= 0) list.current?.scrollToIndex({ index });
  }, [rates, scrollTarget]);

  return (
    <FlatList
      ref={list}
      data={rates}
      keyExtractor={getRateKey}
      renderItem={({ item, index }) => (
        <RateRow
          rate={item}
          navigation={navigation}
          onRemove={onRemove}
          isFirst={index === 0}
          isLast={index === rates.length - 1}
        />
      )}
      renderScrollComponent={(props) => (
        <KeyboardAwareScrollView
          {...props}
          bottomOffset={footerHeight + sizes.touchTarget + spacing.xxl}
        />
      )}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      // Android cannot focus an input in a clipped row.
      removeClippedSubviews={false}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
