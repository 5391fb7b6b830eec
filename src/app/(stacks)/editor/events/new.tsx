import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/editor/EventForm';

export default function NewEventScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('editorContent.events.newTitle') }} />
      <EventForm />
    </>
  );
}
