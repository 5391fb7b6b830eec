import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationMap } from '@/components/map/LocationMap';
import { CATEGORY_STYLES } from '@/components/organizations/categoryStyles';
import { Touchable } from '@/components/ui/Touchable';
import type { OrganizationDetail } from '@/services/generated';

export function MapCover({ organization }: { organization: OrganizationDetail }): ReactNode {
  const { t } = useTranslation();
  const { lat, lng, name, icon } = organization;
  return (
    <Touchable
      aria-label={t('organization.showOnMap')}
      onPress={() => router.push({ pathname: '/location', params: { lat, lng, title: name } })}
      style={StyleSheet.absoluteFill}
    >
      <LocationMap position={{ lat, lng }} {...CATEGORY_STYLES[icon]} />
    </Touchable>
  );
}
