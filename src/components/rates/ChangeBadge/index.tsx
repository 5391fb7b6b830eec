import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { formatChangePct, getTrend } from '@/utils/money';

const TONES = { up: 'success', down: 'error', flat: 'neutral' } as const;

interface Props {
  changePct: string | null | undefined;
  /** The period of the change, such as "за 7 дней". */
  periodLabel?: string;
}

export function ChangeBadge({ changePct, periodLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const change = formatChangePct(changePct);
  const label = periodLabel
    ? t('rates.quote.periodChange', { change, period: periodLabel })
    : change;
  return <Badge tone={TONES[getTrend(changePct)]} label={label} />;
}
