import type {
  NativeStackHeaderProps,
  NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { spacing, type Theme } from '@/theme';
import { goBack } from '@/utils/navigation';

/** The `screenOptions` of every stack. A screen sets `title` and `headerRight`. */
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  header: (props) => <StackHeader {...props} />,
};

function StackHeader({ options }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Row gap={spacing.xs} style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      <Text
        variant="heading"
        role={options.title ? 'heading' : undefined}
        numberOfLines={1}
        style={styles.title}
      >
        {options.title}
      </Text>
      {options.headerRight?.({})}
    </Row>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    header: { paddingHorizontal: 6, backgroundColor: colors.background },
    title: { flex: 1 },
  });
}
