import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnMediaList } from '@/components/media/OwnMediaList';
import { SignedInOnly } from '@/components/states/SignedInOnly';

export default function MyMediaScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('media.own.title') }} />
      <SignedInOnly>
        <OwnMediaList />
      </SignedInOnly>
    </>
  );
}
