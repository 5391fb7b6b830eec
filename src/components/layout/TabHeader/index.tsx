import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme';

interface Props extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The coloured top of a tab. Its children are the tab's main controls. */
export function TabHeader({ title, subtitle, action, children }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      {isFocused && <StatusBar style="light" />}
      {title ? (
        <Row>
          <View style={styles.titles}>
            <Text variant="title" role="heading" color="onHeader">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="onHeaderSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    header: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.lg,
      backgroundColor: colors.header,
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
    },
    titles: { flex: 1 },
  });
}
