import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/editor/EventForm';
import { EDITOR_RECORD_OPTIONS, RecordLoader } from '@/components/editor/RecordLoader';
import { IconButton } from '@/components/ui/IconButton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';

export default function EditEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery(api.endpoints.getEditorEvent, { id }, EDITOR_RECORD_OPTIONS);
  return (
    <>
      <Stack.Screen
        options={{
          title: t('editorContent.events.editTitle'),
          headerRight: () => (
            <IconButton
              icon="open-outline"
              label={t('editorContent.openAsReader')}
              onPress={() => router.push(`/events/${id}`)}
            />
          ),
        }}
      />
      <RecordLoader query={query}>{(event) => <EventForm event={event} />}</RecordLoader>
    </>
  );
}
