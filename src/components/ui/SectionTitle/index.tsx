import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from '../Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.xs } });
