import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { useTheme } from '@/hooks/useTheme';
import type { EventSummary } from '@/services/generated';

import { EVENT_CATEGORY_TILES } from '../categories';

/** The event's picture, or its category's icon when it has none. */
export function EventCover({ event }: { event: EventSummary }): ReactNode {
  const { colors } = useTheme();
  const { icon, hue } = EVENT_CATEGORY_TILES[event.category];
  if (event.coverUrl) {
    return <Picture url={event.coverUrl} previewUrl={event.coverThumbUrl} style={styles.picture} />;
  }
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${hue}Container`] }]}>
      <Icon name={icon} color={hue} size={72} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 56 },
});
