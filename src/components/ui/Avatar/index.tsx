import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type ColorName, radii } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

const VARIANTS = {
  row: { size: 40, background: 'primaryContainer', content: 'primary' },
  header: { size: 56, background: 'accent', content: 'onAccent' },
} satisfies Record<string, { size: number; background: ColorName; content: ColorName }>;

interface Props {
  name: string;
  variant?: keyof typeof VARIANTS;
}

/** The first letter of `name` in a circle. It is decorative, so show the name beside it. */
export function Avatar({ name, variant = 'row' }: Props): ReactNode {
  const { size, background, content } = VARIANTS[variant];
  const backgroundColor = useTheme().colors[background];
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <Text
          variant={variant === 'header' ? 'heading' : 'subheading'}
          color={content}
          maxFontSizeMultiplier={1}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
