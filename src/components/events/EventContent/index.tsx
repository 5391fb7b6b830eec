import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { MarkdownBody } from '@/components/ui/MarkdownBody';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/device';
import { useCalendarExport } from '@/hooks/useCalendarExport';
import { useLinks } from '@/hooks/useLinks';
import { useNow } from '@/hooks/useNow';
import type { EventDetail } from '@/services/generated';
import { spacing } from '@/theme';
import { hasEventEnded } from '@/utils/eventSchedule';

import { EventFacts } from '../EventFacts';

interface Props {
  event: EventDetail;
}

function EventActions({ event }: Props): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { openLink } = useLinks();
  const { addToCalendar, isPermissionDenied } = useCalendarExport(event);
  const { ticketUrl } = event;
  return (
    <View style={styles.actions}>
      {ticketUrl && (
        <Button
          label={t('events.tickets')}
          icon="ticket-outline"
          onPress={() => openLink(ticketUrl)}
        />
      )}
      <Button
        label={t('events.calendar.add')}
        icon="calendar-outline"
        variant={ticketUrl ? 'secondary' : 'primary'}
        onPress={addToCalendar}
      />
      {isPermissionDenied && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          text={t('events.calendar.denied')}
          action={{ label: t('common.openSettings'), onPress: links.openSettings }}
        />
      )}
    </View>
  );
}

export function EventContent({ event }: Props): ReactNode {
  const { t } = useTranslation();
  const hasEnded = hasEventEnded(event, useNow());
  const isCancelled = event.status === 'cancelled';
  return (
    <>
      <Row>
        <Badge tone="primary" label={t(`events.categories.${event.category}`)} />
      </Row>
      <Text variant="title" role="heading">
        {event.title}
      </Text>
      {isCancelled && <Notice tone="error" icon="close-circle" text={t('events.cancelledNote')} />}
      {hasEnded && !isCancelled && (
        <Notice tone="warning" icon="time-outline" text={t('events.endedNote')} />
      )}
      <EventFacts event={event} />
      {!isCancelled && !hasEnded && <EventActions event={event} />}
      {event.descriptionMd ? (
        <>
          <SectionTitle>{t('events.description')}</SectionTitle>
          <MarkdownBody>{event.descriptionMd}</MarkdownBody>
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.xs } });
