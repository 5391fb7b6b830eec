import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { QueryState } from '@/hooks/useCachedQuery';
import { useCityTime } from '@/hooks/useCityTime';
import { selectIsOnline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';

/** Says how old the shown data is, while offline or after a failed refresh. */
export function CacheBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useCityTime();
  const isOnline = useAppSelector(selectIsOnline);
  if (query.data === undefined || !query.fetchedAt) return null;

  const time = formatDateTime(query.fetchedAt);
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        text={t('common.banner.offline', { time })}
      />
    );
  }
  return (
    query.error && (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        text={t('common.banner.refreshFailed', { time })}
        action={{ label: t('common.retry'), onPress: query.refresh }}
      />
    )
  );
}
