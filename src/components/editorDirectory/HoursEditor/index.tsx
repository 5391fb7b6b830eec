import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { MenuRow } from '@/components/ui/MenuRow';
import { useWeekdayName } from '@/hooks/editorDirectory/useWeekdayName';
import {
  type DayInterval,
  DEFAULT_RANGE,
  getDayRanges,
  replaceDays,
  type TimeRange,
  WEEK_DAYS,
} from '@/utils/hoursEntry';
import { formatDayHours } from '@/utils/weeklyHours';

import { DayHoursSheet } from '../DayHoursSheet';

interface Props {
  /** An empty list means that the hours are unknown. */
  value: DayInterval[];
  onChange: (hours: DayInterval[]) => void;
  error?: string;
}

export function HoursEditor({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const getWeekdayName = useWeekdayName();
  const [isClearing, setIsClearing] = useState(false);
  const [selection, setSelection] = useState<{ days: number[]; ranges: TimeRange[] }>();

  return (
    <Field label={t('editorDirectory.hours.title')} error={error}>
      {value.length === 0 ? (
        <CardGroup>
          <MenuRow
            icon="time-outline"
            label={t('editorDirectory.hours.set')}
            description={t('editorDirectory.hours.unknownHint')}
            onPress={() => setSelection({ days: [...WEEK_DAYS], ranges: [DEFAULT_RANGE] })}
          />
        </CardGroup>
      ) : (
        <CardGroup>
          {WEEK_DAYS.map((day) => (
            <MenuRow
              key={day}
              label={getWeekdayName(day)}
              value={formatDayHours(value, day, t).replaceAll(', ', '\n')}
              onPress={() => setSelection({ days: [day], ranges: getDayRanges(value, day) })}
            />
          ))}
          <MenuRow
            icon="close-circle-outline"
            label={t('editorDirectory.hours.clear')}
            trailingIcon={null}
            onPress={() => setIsClearing(true)}
          />
        </CardGroup>
      )}
      <ConfirmSheet
        isOpen={isClearing}
        title={t('editorDirectory.hours.clearTitle')}
        text={t('editorDirectory.hours.clearText')}
        confirmLabel={t('editorDirectory.hours.clearConfirm')}
        onConfirm={() => onChange([])}
        onClose={() => setIsClearing(false)}
      />
      {selection && (
        <DayHoursSheet
          initialDays={selection.days}
          initialRanges={selection.ranges}
          onApply={(days, ranges) => onChange(replaceDays(value, days, ranges))}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Field>
  );
}
