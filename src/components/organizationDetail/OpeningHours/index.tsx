import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCityTime } from '@/hooks/useCityTime';
import type { OpeningInterval } from '@/services/generated';
import { spacing } from '@/theme';
import { formatDayHours, formatWeeklyHours } from '@/utils/weeklyHours';

import { DetailRow } from '../DetailRow';

/** A word joiner after each dash keeps a line from breaking inside "14:00–18:00". */
function joinRanges(text: string): string {
  return text.replaceAll('–', '–\u2060');
}

/** Today's hours, which expand to the week's unless all days are equal. */
export function OpeningHours({ hours }: { hours: OpeningInterval[] }): ReactNode {
  const { t } = useTranslation();
  const { now, toCityClock } = useCityTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = formatWeeklyHours(hours, t);
  // dayjs counts from Sunday, the hours from Monday.
  const today = (toCityClock(now).day() + 6) % 7;

  if (rows.length <= 1) {
    const [row] = rows;
    const text = row ? `${row.daysLabel}, ${row.hoursLabel}` : t('organization.hours.unknown');
    return <DetailRow icon="time-outline" text={joinRanges(text)} />;
  }

  return (
    <>
      <DetailRow
        icon="time-outline"
        text={t('organization.hours.today', { hours: joinRanges(formatDayHours(hours, today, t)) })}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.week}>
          {rows.map(({ days, daysLabel, hoursLabel }) => {
            const weight = days.includes(today) ? 'semibold' : 'regular';
            return (
              <Row key={daysLabel} accessible style={styles.day}>
                <Text weight={weight} style={styles.days}>
                  {daysLabel}
                </Text>
                <Text weight={weight} style={styles.hours}>
                  {hoursLabel.replaceAll(', ', '\n')}
                </Text>
              </Row>
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: 6, paddingLeft: 46, paddingRight: 14, paddingBottom: spacing.md },
  day: { alignItems: 'flex-start' },
  days: { flex: 1 },
  hours: { flex: 2 },
});
