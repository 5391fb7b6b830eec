import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useSignIn } from '@/hooks/useSignIn';
import { useStyles } from '@/hooks/useTheme';
import { floatingShadow, radii, spacing, type Theme } from '@/theme';

const SIZE = 56;

/** The `bottomSpace` that keeps a list's last row clear of the button. */
export const UPLOAD_BUTTON_SPACE = SIZE + spacing.lg;

export function useOpenUpload(): () => void {
  const { requireSignIn } = useSignIn();
  return () => requireSignIn(() => router.push('/media/upload'));
}

export function UploadButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  const openUpload = useOpenUpload();
  return (
    <Touchable aria-label={t('media.add')} onPress={openUpload} style={[styles.button, { bottom }]}>
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.gutter,
      width: SIZE,
      height: SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
      boxShadow: floatingShadow,
    },
  });
}
