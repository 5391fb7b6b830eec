import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  text: string;
  tone?: 'primary' | 'success' | 'warning' | 'error';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted note inside a screen. */
export function Notice({ text, tone = 'primary', icon, action }: Props): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor }]}>
      {icon && <Icon name={icon} size={20} color={tone} />}
      <View style={styles.content}>
        <Text variant="caption" color={tone} aria-live="polite">
          {text}
        </Text>
        {action && (
          <Touchable hitSlop={13} onPress={() => action.onPress()}>
            <Text variant="caption" weight="bold" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.field },
  content: { flex: 1, gap: spacing.xs },
});
