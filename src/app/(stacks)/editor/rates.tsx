import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RateGrid } from '@/components/editorDirectory/RateGrid';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryView } from '@/components/states/QueryView';
import { StateMessage } from '@/components/states/StateMessage';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';

export default function RateEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.listEditorOfficeRates, undefined, {
    persist: false,
    refetchOnMountOrArgChange: true,
  });
  const addOffice = {
    label: t('editorDirectory.organizations.add'),
    onPress: () => router.push('/editor/organizations/new'),
  };

  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.rates.title') }} />
      {query.data?.items.length ? (
        <RateGrid query={query} rates={query.data.items} />
      ) : (
        <ScrollPage onRefresh={query.refresh}>
          <QueryView query={query} skeleton={<SkeletonRows tileSize={0} />}>
            {() => (
              <StateMessage
                icon="swap-horizontal-outline"
                title={t('editorDirectory.rates.empty.title')}
                text={t('editorDirectory.rates.empty.text')}
                actions={[addOffice]}
              />
            )}
          </QueryView>
        </ScrollPage>
      )}
    </>
  );
}
