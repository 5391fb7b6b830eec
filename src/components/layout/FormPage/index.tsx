import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useTheme';
import { spacing, type Theme } from '@/theme';

import { useBottomPadding } from '../ScrollPage';

/** A bar at the bottom of the screen that rises with the keyboard. */
export function PinnedFooter({
  children,
  onHeightChange,
}: PropsWithChildren<{ onHeightChange?: (height: number) => void }>): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height - insets.bottom)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** Scrolling fields above a pinned `footer`; the keyboard covers neither it nor the focused field. */
export function FormPage({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const styles = useStyles(createStyles);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = useBottomPadding();
  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <PinnedFooter onHeightChange={setFooterHeight}>{footer}</PinnedFooter>}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    page: { flex: 1 },
    content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.md },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      backgroundColor: colors.surface,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
}
