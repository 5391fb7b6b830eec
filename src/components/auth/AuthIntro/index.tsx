import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export function AuthIntro({ icon, title, text }: Props): ReactNode {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} size={64} />
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm }, title: { marginTop: spacing.md } });
