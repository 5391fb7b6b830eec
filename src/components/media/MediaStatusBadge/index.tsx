import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { MediaStatus } from '@/services/generated';

const TONES = { pending: 'warning', approved: 'success', rejected: 'error' } as const;

export function MediaStatusBadge({ status }: { status: MediaStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`media.statuses.${status}`)} />;
}
