import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedUserRow } from '@/components/profile/BlockedUserRow';
import { QueryList } from '@/components/states/QueryList';
import { SignedInOnly } from '@/components/states/SignedInOnly';
import { CardRow } from '@/components/ui/Card';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { profileApi } from '@/services/profile';
import { goBack } from '@/utils/navigation';

export default function BlocksScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('profile.blocks.title') }} />
      <SignedInOnly>
        <BlockedUserList />
      </SignedInOnly>
    </>
  );
}

function BlockedUserList(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(profileApi.endpoints.listBlockPages, {});
  return (
    <QueryList
      query={query}
      getKey={(user) => user.userId}
      renderItem={(user, position) => (
        <CardRow {...position}>
          <BlockedUserRow user={user} />
        </CardRow>
      )}
      empty={{
        icon: 'people-outline',
        title: t('profile.blocks.emptyTitle'),
        text: t('profile.blocks.emptyText'),
        actions: [{ label: t('common.done'), onPress: goBack }],
      }}
    />
  );
}
