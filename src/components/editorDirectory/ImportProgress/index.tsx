import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ImportProgress({ label, fraction }: Props): ReactNode {
  return (
    <View style={styles.progress}>
      <Text weight="semibold" tabular>
        {label}
      </Text>
      <ProgressBar label={label} progress={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
