import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A form control with its label above and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const note = error ?? hint;

  // Neither phone platform announces the `alert` role by itself.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="caption" weight="semibold" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {note ? (
        <Text
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
