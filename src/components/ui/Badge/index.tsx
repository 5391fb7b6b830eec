import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type ColorName, radii, spacing } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const TONES = {
  neutral: { background: 'surfaceMuted', content: 'textSecondary' },
  primary: { background: 'primaryContainer', content: 'primary' },
  accent: { background: 'accent', content: 'onAccent' },
  success: { background: 'successContainer', content: 'success' },
  warning: { background: 'warningContainer', content: 'warning' },
  error: { background: 'errorContainer', content: 'error' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type BadgeTone = keyof typeof TONES;

interface Props {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

/** Takes its content's width inside a `Row`. */
export function Badge({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
