import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { CardGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useSignIn } from '@/hooks/useSignIn';
import type { AccountSummary } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectQueuedUploadCount } from '@/store/uploadQueue';

function formatCount(count: number | undefined): string | undefined {
  return count ? String(count) : undefined;
}

/** The user's own lists. A guest signs in on the way to one. */
export function ActivityMenu({ summary }: { summary: AccountSummary | undefined }): ReactNode {
  const { t } = useTranslation();
  const { requireSignIn } = useSignIn();
  const queuedCount = useAppSelector(selectQueuedUploadCount);
  const openScreen = (href: Href): void => requireSignIn(() => router.navigate(href));

  return (
    <CardGroup>
      <MenuRow
        icon="heart-outline"
        label={t('profile.favorites.title')}
        value={formatCount(summary?.favoriteCount)}
        onPress={() => openScreen('/my/favorites')}
      />
      <MenuRow
        icon="star-outline"
        label={t('reviews.own.title')}
        value={formatCount(summary?.reviewCount)}
        onPress={() => openScreen('/my/reviews')}
      />
      <MenuRow
        icon="images-outline"
        label={t('profile.media.title')}
        value={
          queuedCount > 0 ? (
            <Badge tone="warning" label={t('profile.media.queued', { total: queuedCount })} />
          ) : (
            formatCount(summary?.mediaCount)
          )
        }
        onPress={() => openScreen('/my/media')}
      />
      <MenuRow
        icon="notifications-outline"
        label={t('alerts.title')}
        value={formatCount(summary?.alertCount)}
        onPress={() => openScreen('/my/alerts')}
      />
      <MenuRow
        icon="ban-outline"
        label={t('profile.blocks.title')}
        value={formatCount(summary?.blockCount)}
        onPress={() => openScreen('/my/blocks')}
      />
    </CardGroup>
  );
}
