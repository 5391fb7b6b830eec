import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCityTime } from '@/hooks/useCityTime';
import type { EventDetail } from '@/services/generated';
import { sizes, spacing } from '@/theme';
import { getLastInstant, isMultiDayEvent } from '@/utils/eventSchedule';
import { capitalizeText } from '@/utils/text';

interface FactProps {
  icon: IconName;
  title: string;
  note?: string;
  onPress?: () => void;
}

function Fact({ icon, title, note, onPress }: FactProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.fact} {...(onPress && { onPress })}>
      <IconTile icon={icon} size={40} />
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        {note && (
          <Text variant="caption" color={onPress ? 'primary' : 'textSecondary'}>
            {note}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

function TimeFact({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDateWithWeekday, formatTime } = useCityTime();
  const { startsAt, endsAt, effectiveEndsAt } = event;

  if (isMultiDayEvent(event)) {
    return (
      <Fact
        icon="calendar-outline"
        title={`${formatDate(startsAt)} – ${formatDate(getLastInstant(event))}`}
        note={[
          t('events.startsAt', { time: formatDateTime(startsAt) }),
          t('events.endsAt', { time: formatDateTime(effectiveEndsAt) }),
        ].join('\n')}
      />
    );
  }
  const time = formatTime(startsAt);
  return (
    <Fact
      icon="calendar-outline"
      title={capitalizeText(formatDateWithWeekday(startsAt))}
      note={endsAt ? `${time} – ${formatTime(endsAt)}` : t('events.startsAt', { time })}
    />
  );
}

/** The time, venue, organization and price of an event. */
export function EventFacts({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { lat, lng, venueText, organizationId, organizationName } = event;
  const mapLink = lat !== null &&
    lng !== null && {
      note: t('events.showOnMap'),
      onPress: () => router.push({ pathname: '/location', params: { lat, lng, title: venueText } }),
    };

  return (
    <View style={styles.facts}>
      <TimeFact event={event} />
      <Fact icon="location-outline" title={venueText} {...mapLink} />
      {organizationId && organizationName && (
        <Fact
          icon="business-outline"
          title={organizationName === venueText ? t('events.aboutVenue') : organizationName}
          note={t('events.openOrganization')}
          onPress={() => router.push(`/organizations/${organizationId}`)}
        />
      )}
      {event.priceText ? <Fact icon="pricetag-outline" title={event.priceText} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
