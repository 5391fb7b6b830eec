import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { floatingShadow, radii, spacing, type Theme } from '@/theme';

const config: ToastConfig = {
  success: ({ text1 }) => text1 && <ToastCard icon="checkmark-circle" text={text1} />,
  error: ({ text1 }) => text1 && <ToastCard icon="alert-circle" text={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + spacing.sm} />;
}

function ToastCard({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Row gap={10} style={styles.card}>
      <Icon name={icon} color="onInverse" />
      <Text role="alert" color="onInverse" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      marginHorizontal: spacing.gutter,
      padding: 14,
      borderRadius: radii.button,
      backgroundColor: colors.inverse,
      boxShadow: floatingShadow,
    },
    text: { flex: 1 },
  });
}
