import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Picture } from '@/components/ui/Picture';
import { SkeletonBlock, SkeletonLines, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCityTime } from '@/hooks/useCityTime';
import type { EventSummary } from '@/services/generated';
import { spacing } from '@/theme';
import { DAY_MS, type ScheduleEntry } from '@/utils/eventSchedule';
import { capitalizeText } from '@/utils/text';

import { EventBadges } from '../EventBadges';
import { EVENT_CATEGORY_TILES } from '../categories';

const COVER_HEIGHT = 140;
const TILE_SIZE = 48;

function DayHeading({ dayOffset }: { dayOffset: number }): ReactNode {
  const { t } = useTranslation();
  const { now, formatDate, formatDateWithWeekday } = useCityTime();
  const day = now + dayOffset * DAY_MS;
  const dayName = [t('common.time.today'), t('common.time.tomorrow')][dayOffset];
  return (
    <Text variant="heading" role="heading">
      {capitalizeText(dayName ? `${dayName}, ${formatDate(day)}` : formatDateWithWeekday(day))}
    </Text>
  );
}

/** A day's first event carries the day's heading, and its featured event shows a cover. */
export function EventCard({ entry }: { entry: ScheduleEntry<EventSummary> }): ReactNode {
  const { t } = useTranslation();
  const { event, dayOffset, isFirstOfDay, isFeatured } = entry;
  const isCancelled = event.status === 'cancelled';
  const tile = EVENT_CATEGORY_TILES[event.category];

  return (
    <View style={styles.entry}>
      {isFirstOfDay && <DayHeading dayOffset={dayOffset} />}
      <Touchable onPress={() => router.push(`/events/${event.id}`)}>
        <Card>
          {isFeatured && <Picture url={event.coverThumbUrl} style={styles.cover} />}
          <View style={styles.body}>
            {!isFeatured && (
              <IconTile icon={tile.icon} hue={isCancelled ? 'slate' : tile.hue} size={TILE_SIZE} />
            )}
            <View style={styles.text}>
              <Text
                variant="subheading"
                color={isCancelled ? 'textSecondary' : 'text'}
                numberOfLines={3}
                style={isCancelled && styles.cancelledTitle}
              >
                {event.title}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.venue}>
                {t(`events.categories.${event.category}`)} · {event.venueText}
              </Text>
              <EventBadges entry={entry} />
            </View>
          </View>
        </Card>
      </Touchable>
    </View>
  );
}

export function EventListSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="55%" height={24} />
      <Card>
        <SkeletonBlock height={COVER_HEIGHT} radius={0} />
        <View style={styles.body}>
          <SkeletonLines />
        </View>
      </Card>
      <SkeletonRows count={1} tileSize={TILE_SIZE} />
      <SkeletonRows count={1} tileSize={TILE_SIZE} />
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.md, paddingBottom: spacing.md },
  cover: { height: COVER_HEIGHT },
  body: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  text: { flex: 1, gap: 2 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  venue: { marginBottom: spacing.xs },
});
