import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { spacing, type Theme } from '@/theme';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      {state.routes.map(({ key, name }, index) => {
        const options = descriptors[key]?.options;
        const focused = index === state.index;
        const color = focused ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={focused}
            onPress={() => {
              // A list listens to this event to scroll back to its top.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            {focused && <View style={styles.indicator} />}
            {options?.tabBarIcon?.({ focused, color: colors[color], size: 24 })}
            <Text variant="badge" color={color} allowFontScaling={false} style={styles.label}>
              {options?.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.surface,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    // Tabs share the free space equally, so a long label fits on a narrow phone.
    tab: {
      flexGrow: 1,
      minWidth: 56,
      alignItems: 'center',
      gap: 2,
      paddingTop: spacing.sm,
      paddingBottom: 2,
    },
    indicator: {
      position: 'absolute',
      top: -1,
      width: 48,
      height: 3,
      borderBottomLeftRadius: 3,
      borderBottomRightRadius: 3,
      backgroundColor: colors.primary,
    },
    label: { fontSize: 11 },
  });
}
