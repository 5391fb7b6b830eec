import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/theme';

/** Chips that wrap onto further lines. */
export function ChipCloud({ children }: PropsWithChildren): ReactNode {
  return (
    <Row wrap style={styles.cloud}>
      {children}
    </Row>
  );
}

export function RemovableChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactNode {
  return <Chip label={label} isSelected trailingIcon="close" onPress={onRemove} />;
}

const styles = StyleSheet.create({ cloud: { rowGap: spacing.sm } });
