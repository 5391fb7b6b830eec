import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import {
  ALL_DAY_RANGE,
  type DayMode,
  DEFAULT_RANGE,
  getDayMode,
  insertBreak,
  type ParsedTimeRange,
  parseTimeRange,
  type TimeRange,
} from '@/utils/hoursEntry';

import { TimeRangeField } from '../TimeRangeField';
import { WeekdayPicker } from '../WeekdayPicker';

const MODES: DayMode[] = ['intervals', 'allDay', 'closed'];
const MAX_RANGE_COUNT = 10;

interface Props {
  initialDays: number[];
  initialRanges: TimeRange[];
  onApply: (days: number[], ranges: TimeRange[]) => void;
  onClose: () => void;
}

/** Edits one day's hours, and copies them to any other days. */
export function DayHoursSheet({ initialDays, initialRanges, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [days, setDays] = useState(initialDays);
  const [mode, setMode] = useState(getDayMode(initialRanges));
  const [ranges, setRanges] = useState(mode === 'intervals' ? initialRanges : [DEFAULT_RANGE]);
  const [showsErrors, setShowsErrors] = useState(false);

  function applyHours(): void {
    const parsedRanges: ParsedTimeRange[] = {
      intervals: ranges.map(parseTimeRange),
      allDay: [ALL_DAY_RANGE],
      closed: [],
    }[mode];
    if (parsedRanges.every((range) => typeof range !== 'string')) {
      onApply(days, parsedRanges);
      onClose();
    } else {
      setShowsErrors(true);
    }
  }

  return (
    <Sheet isOpen title={t('editorDirectory.hours.title')} onClose={onClose}>
      <SegmentedControl
        options={MODES.map((value) => ({
          value,
          label: t(`editorDirectory.hours.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'intervals' &&
        ranges.map((range, index) => (
          <TimeRangeField
            key={index}
            value={range}
            hideLabels={index > 0}
            showsError={showsErrors}
            onChange={(changed) => setRanges(ranges.map((old, i) => (i === index ? changed : old)))}
            onRemove={
              ranges.length > 1 ? () => setRanges(ranges.filter((_, i) => i !== index)) : undefined
            }
          />
        ))}
      {mode === 'intervals' && ranges.length < MAX_RANGE_COUNT && (
        <Button
          label={t('editorDirectory.hours.addBreak')}
          icon="add"
          variant="secondary"
          compact
          onPress={() => setRanges(insertBreak(ranges))}
        />
      )}
      <WeekdayPicker value={days} onChange={setDays} />
      <Button label={t('common.done')} disabled={days.length === 0} onPress={applyHours} />
    </Sheet>
  );
}
