import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLinks } from '@/hooks/useLinks';
import { sizes } from '@/theme';

const PAGES = ['terms', 'privacy'] as const;

export function LegalConsent(): ReactNode {
  const { t } = useTranslation();
  const { openLegalPage } = useLinks();
  return (
    <View>
      <Text variant="caption" color="textSecondary">
        {t('auth.email.consent')}
      </Text>
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          hitSlop={4}
          onPress={() => openLegalPage(page)}
          style={styles.link}
        >
          <Text variant="caption" weight="semibold" color="primary">
            {t(`auth.email.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.chip, justifyContent: 'center', alignSelf: 'flex-start' },
});
