import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      // The native Switch ignores `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: colors.primary, false: colors.textSecondary }}
      thumbColor={colors.onHeader}
    />
  );
}
