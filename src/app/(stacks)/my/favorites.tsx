import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteSheet } from '@/components/map/RouteSheet';
import { OrganizationRow } from '@/components/organizations/OrganizationRow';
import { QueryList } from '@/components/states/QueryList';
import { SignedInOnly } from '@/components/states/SignedInOnly';
import { CardRow } from '@/components/ui/Card';
import { useFavorites } from '@/hooks/directory/useFavorites';
import { useOpenStatusRefresh } from '@/hooks/directory/useOpenStatusRefresh';
import { useRouteLauncher } from '@/hooks/useRouteLauncher';

export default function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const favorites = useFavorites();
  useOpenStatusRefresh(favorites.data, 'favorites');
  const { openRoute, routeSheet } = useRouteLauncher();

  return (
    <>
      <Stack.Screen options={{ title: t('profile.favorites.title') }} />
      <SignedInOnly>
        <QueryList
          query={favorites}
          getKey={(organization) => organization.id}
          renderItem={(organization, position) => (
            <CardRow {...position}>
              <OrganizationRow organization={organization} onRoute={openRoute} />
            </CardRow>
          )}
          empty={{
            icon: 'heart-outline',
            title: t('profile.favorites.emptyTitle'),
            text: t('profile.favorites.emptyText'),
            actions: [
              { label: t('profile.openDirectory'), onPress: () => router.dismissTo('/directory') },
            ],
          }}
        />
      </SignedInOnly>
      <RouteSheet {...routeSheet} />
    </>
  );
}
