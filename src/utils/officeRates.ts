import type { OfficeRateItem } from '@/services/generated';

export function isRateStale({ staleAt }: Pick<OfficeRateItem, 'staleAt'>, now: number): boolean {
  return now > Date.parse(staleAt);
}
