import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/hooks/useTheme';
import { floatingShadow, radii, sizes, spacing, type Theme } from '@/theme';

interface Props {
  /** The view that a press opens. */
  target: 'map' | 'list';
  onPress: () => void;
}

/** Floats at the bottom centre of its parent. */
export function MapToggle({ target, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={() => onPress()} style={styles.toggle}>
      <Icon name={target} size={18} color="onInverse" />
      <Text weight="semibold" color="onInverse">
        {t(`map.views.${target}`)}
      </Text>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    toggle: {
      position: 'absolute',
      bottom: spacing.md,
      alignSelf: 'center',
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      borderRadius: radii.pill,
      backgroundColor: colors.inverse,
      boxShadow: floatingShadow,
    },
  });
}
