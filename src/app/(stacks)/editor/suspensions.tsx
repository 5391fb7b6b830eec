import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Author, SuspensionSheet } from '@/components/editor/SuspensionSheet';
import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useCityTime } from '@/hooks/useCityTime';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { editorContentApi } from '@/services/editorContent';

export default function SuspensionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useCityTime();
  const [author, setAuthor] = useState<Author>();
  const query = usePagedQuery(
    editorContentApi.endpoints.listUserPages,
    { suspended: true },
    { persist: false },
  );

  return (
    <>
      <Stack.Screen options={{ title: t('editorContent.home.sections.suspensions') }} />
      <QueryList
        query={query}
        getKey={(user) => user.id}
        renderItem={(user, position) => (
          <CardRow {...position}>
            <MenuRow
              icon="person-outline"
              label={user.displayName || t('common.unnamedUser')}
              description={t('editorContent.suspensions.registered', {
                date: formatDate(user.createdAt),
              })}
              onPress={() => setAuthor(user)}
            />
          </CardRow>
        )}
        empty={{
          icon: 'people-outline',
          ...t('editorContent.suspensions.empty', { returnObjects: true }),
        }}
      />
      <SuspensionSheet author={author} onClose={() => setAuthor(undefined)} />
    </>
  );
}
