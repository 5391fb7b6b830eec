import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  text: string;
  actions?: ButtonProps[];
}

/** Fills the space of missing content and says what to do next. */
export function StateMessage({ icon, title, text, actions = [] }: StateMessageProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.message}>
      <View style={styles.circle}>
        <Icon name={icon} size={42} color="primary" />
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {text}
      </Text>
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" {...action} style={styles.action} />
      ))}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    message: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.xxl,
    },
    circle: {
      width: 96,
      height: 96,
      marginBottom: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    text: { marginBottom: spacing.sm },
    action: { alignSelf: 'stretch' },
  });
}
