import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLinks } from '@/hooks/useLinks';
import { sizes } from '@/theme';

const PROVIDER_URL = 'https://twelvedata.com';

/** The attribution that must accompany the feed's quotes. */
export function QuoteCredit(): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  return (
    <Touchable role="link" onPress={() => openLink(PROVIDER_URL)} style={styles.link}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('rates.market.credit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
