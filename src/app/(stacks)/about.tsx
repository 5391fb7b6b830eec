import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { CardGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useLinks } from '@/hooks/useLinks';
import { api } from '@/services/generated';
import { radii, spacing } from '@/theme';

const DATA_SOURCES = [
  { key: 'nationalBank', url: 'https://nationalbank.kz' },
  { key: 'twelveData', url: 'https://twelvedata.com' },
  { key: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { openLink, openLegalPage } = useLinks();
  const contactEmail = useCachedQuery(api.endpoints.getConfig, undefined).data?.contactEmail;

  return (
    <ScrollPage>
      <Stack.Screen options={{ title: t('profile.about.title') }} />
      <View style={styles.identity}>
        <Image source={require('../../../assets/icon.png')} style={styles.icon} aria-hidden />
        <Text variant="title">{t('common.appName')}</Text>
        <Text color="textSecondary" align="center">
          {t('profile.about.tagline')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('profile.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <CardGroup>
        {contactEmail && (
          <MenuRow
            icon="mail-outline"
            label={t('profile.about.contact')}
            description={contactEmail}
            trailingIcon="open-outline"
            onPress={() => openLink(`mailto:${contactEmail}`)}
          />
        )}
        <MenuRow
          icon="document-text-outline"
          label={t('profile.about.terms')}
          trailingIcon="open-outline"
          onPress={() => openLegalPage('terms')}
        />
        <MenuRow
          icon="lock-closed-outline"
          label={t('profile.about.privacy')}
          trailingIcon="open-outline"
          onPress={() => openLegalPage('privacy')}
        />
      </CardGroup>
      <SectionTitle>{t('profile.about.credits')}</SectionTitle>
      <CardGroup>
        {DATA_SOURCES.map(({ key, url }) => (
          <MenuRow
            key={key}
            label={t(`profile.about.${key}.name`)}
            description={t(`profile.about.${key}.data`)}
            trailingIcon="open-outline"
            onPress={() => openLink(url)}
          />
        ))}
      </CardGroup>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  icon: { width: 80, height: 80, marginBottom: spacing.sm, borderRadius: radii.header },
});
