import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PlaceMap } from '@/components/map/PlaceMap';
import { ErrorMessage } from '@/components/states/ErrorMessage';

const paramsSchema = z.object({
  lat: z.string().min(1).transform(Number).pipe(z.number().min(-90).max(90)),
  lng: z.string().min(1).transform(Number).pipe(z.number().min(-180).max(180)),
  title: z.string().optional(),
});

/** `/location?lat&lng&title`: the full-screen map of one place. */
export default function LocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: place } = paramsSchema.safeParse(useLocalSearchParams());
  return (
    <>
      <Stack.Screen options={{ title: t('map.title') }} />
      {place ? (
        <PlaceMap position={place} title={place.title || t('map.place')} />
      ) : (
        <ErrorMessage error={{ status: 404 }} />
      )}
    </>
  );
}
