import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { QueryState } from '@/hooks/useCachedQuery';
import { selectIsOnline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';

interface Props {
  query: QueryState<unknown>;
  skeleton: ReactNode;
  offlineText: string;
  failureText: string;
}

/** Stands in for one section of a page whose other content is already readable. */
export function SectionPlaceholder({
  query,
  skeleton,
  offlineText,
  failureText,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) return <Notice icon="cloud-offline-outline" text={offlineText} />;
  if (!query.error) return <Skeleton>{skeleton}</Skeleton>;
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      text={failureText}
      action={{ label: t('common.retry'), onPress: query.refresh }}
    />
  );
}
