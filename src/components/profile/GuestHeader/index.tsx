import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/layout/TabHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSignIn } from '@/hooks/useSignIn';
import { useStyles } from '@/hooks/useTheme';
import { radii, sizes, type Theme } from '@/theme';

export function GuestHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { requireSignIn } = useSignIn();
  return (
    <TabHeader title={t('common.tabs.profile')}>
      <Text color="onHeaderSecondary">{t('profile.guest.text')}</Text>
      <Touchable onPress={() => requireSignIn()} style={styles.button}>
        <Text variant="subheading" color="onHeaderSelection" align="center">
          {t('profile.guest.signIn')}
        </Text>
      </Touchable>
    </TabHeader>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    button: {
      minHeight: sizes.field,
      justifyContent: 'center',
      borderRadius: radii.button,
      backgroundColor: colors.headerSelection,
    },
  });
}
