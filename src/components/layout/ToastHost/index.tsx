import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { floatingShadow, radii, sizes, spacing, type Theme } from '@/theme';

/** Clears the tab bar and a pinned footer with one button. */
const BOTTOM_OFFSET = sizes.button + 3 * spacing.md;

const config: ToastConfig = {
  success: ({ text1 }) => text1 && <ToastCard icon="checkmark-circle" text={text1} />,
  error: ({ text1 }) => text1 && <ToastCard icon="alert-circle" text={text1} />,
};

/** Toasts let touches through, so that they never delay the next action. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={hostStyles.host}>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
        swipeable={false}
      />
    </KeyboardStickyView>
  );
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

const hostStyles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-none' },
});

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      marginHorizontal: spacing.gutter,
      padding: 14,
      borderRadius: radii.button,
      backgroundColor: colors.inverse,
      boxShadow: floatingShadow,
      pointerEvents: 'none',
    },
    text: { flex: 1 },
  });
}
