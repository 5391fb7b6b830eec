import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type ColorName, floatingShadow, radii, sizes } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const VARIANTS = {
  plain: { background: null, content: 'text' },
  muted: { background: 'surfaceMuted', content: 'text' },
  floating: { background: 'surface', content: 'text' },
  header: { background: 'headerSurface', content: 'onHeader' },
  media: { background: 'mediaScrim', content: 'onMedia' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'floating' && [styles.floating, { borderColor: colors.border }],
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color ?? content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The border outlines the button on a dark map, where the shadow does not show.
  floating: { borderWidth: 1, boxShadow: floatingShadow },
  disabled: { opacity: 0.45 },
});
