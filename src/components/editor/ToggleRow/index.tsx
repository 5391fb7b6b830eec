import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { sizes, spacing } from '@/theme';

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ description, ...toggleProps }: Props): ReactNode {
  return (
    <Row gap={spacing.md} style={styles.row}>
      <View style={styles.labels}>
        <Text>{toggleProps.label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Toggle {...toggleProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget }, labels: { flex: 1 } });
