import type { TFunction } from 'i18next';

import type { OpenStatus } from '@/services/generated';
import type { ColorName } from '@/theme';
import type { CityTime } from '@/utils/cityTime';
import { resolveOpenState } from '@/utils/openStatus';

const CLOSING_SOON_MINUTES = 60;
const MINUTES_PER_DAY = 24 * 60;

export function describeOpenStatus(
  status: OpenStatus,
  { now, toCityClock }: CityTime,
  t: TFunction,
): { text: string; color: ColorName } {
  const state = resolveOpenState(status, now);
  if (state === 'unknown') return { text: t('directory.status.unknown'), color: 'textSecondary' };

  const color = state === 'open' ? 'success' : 'error';
  if (!status.changesAt) {
    return { text: t(`directory.status.${state === 'open' ? 'alwaysOpen' : 'closed'}`), color };
  }

  const minuteCount = Math.ceil((Date.parse(status.changesAt) - now) / 60_000);
  if (state === 'open' && minuteCount < CLOSING_SOON_MINUTES) {
    return { text: t('directory.status.closesIn', { count: minuteCount }), color: 'warning' };
  }
  const format = minuteCount <= MINUTES_PER_DAY ? 'HH:mm' : 'dd, HH:mm';
  const time = toCityClock(status.changesAt).format(format);
  return { text: t(`directory.status.${state}Until`, { time }), color };
}
