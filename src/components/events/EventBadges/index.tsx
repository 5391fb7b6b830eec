import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useCityTime } from '@/hooks/useCityTime';
import type { EventSummary } from '@/services/generated';
import { getLastInstant, isMultiDayEvent, type ScheduleEntry } from '@/utils/eventSchedule';

const FREE_ADMISSION = /^(бесплатно|вход свободный|тегін|кіру тегін)$/i;

/** When a listed event takes place and what it costs, or that it is cancelled. */
export function EventBadges({ entry }: { entry: ScheduleEntry<EventSummary> }): ReactNode {
  const { t } = useTranslation();
  const { now, countDaysFromToday, formatDate, formatTime } = useCityTime();
  const { event, dayOffset, isContinuing } = entry;
  const isCancelled = event.status === 'cancelled';
  const timeTone = isCancelled ? 'neutral' : 'primary';
  const isMultiDay = isMultiDayEvent(event);
  // Without an end time, nothing says that a started event is still on.
  const isInProgress = !isMultiDay && event.endsAt !== null && Date.parse(event.startsAt) <= now;
  const lastInstant = getLastInstant(event);
  const endLabel =
    countDaysFromToday(lastInstant) === dayOffset
      ? t('events.untilTime', { time: formatTime(event.effectiveEndsAt) })
      : t('events.untilDate', { date: formatDate(lastInstant) });

  return (
    <Row wrap gap={6}>
      {isCancelled && <Badge tone="error" icon="close-circle" label={t('events.cancelled')} />}
      {!isContinuing && <Badge tone={timeTone} label={formatTime(event.startsAt)} />}
      {(isContinuing || isMultiDay) && <Badge tone={timeTone} label={endLabel} />}
      {isInProgress && !isCancelled && <Badge tone="warning" label={t('events.inProgress')} />}
      {event.priceText && !isCancelled ? (
        <Badge
          tone={FREE_ADMISSION.test(event.priceText) ? 'success' : 'neutral'}
          label={event.priceText}
        />
      ) : null}
    </Row>
  );
}
