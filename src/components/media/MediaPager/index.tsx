import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import type { ListState } from '@/hooks/usePagedQuery';
import type { OwnMedia, PublicMedia } from '@/services/generated';
import type { Size } from '@/utils/zoom';

import { ViewerPage } from '../ViewerPage';

interface Props {
  query: ListState<PublicMedia | OwnMedia>;
  index: number;
  onSwipe: (id: string) => void;
}

/** Full-screen pages that swipe sideways. A zoomed page keeps the swipe for itself. */
export function MediaPager({ query, index, onSwipe }: Props): ReactNode {
  // The window's size is only the first estimate: split screen and system bars change the list's.
  const [{ width, height }, setFrame] = useState<Size>(useWindowDimensions());
  const isFocused = useIsFocused();
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const list = useRef<FlatList>(null);
  const scrollOffset = useRef(index * width);
  const activeId = query.data?.[index]?.id;

  // A refetch can move the open item to another index.
  useLayoutEffect(() => {
    if (Math.abs(scrollOffset.current - index * width) < width) return;
    list.current?.scrollToOffset({ offset: index * width, animated: false });
  }, [index, width]);

  function handleScroll(offset: number): void {
    scrollOffset.current = offset;
    const item = query.data?.[Math.round(offset / width)];
    if (item && item.id !== activeId) onSwipe(item.id);
  }

  return (
    <FlatList
      key={width}
      ref={list}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      horizontal
      pagingEnabled
      data={query.data}
      initialScrollIndex={index}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_items, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: itemIndex * width,
      })}
      scrollEnabled={zoomedId !== activeId}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={3}
      renderItem={({ item }) => (
        <ViewerPage
          item={item}
          frame={{ width, height }}
          isActive={isFocused && item.id === activeId}
          isZoomed={item.id === zoomedId && item.id === activeId}
          onZoomChange={(isZoomed) => setZoomedId(isZoomed ? item.id : null)}
          onRefresh={query.refresh}
        />
      )}
    />
  );
}
