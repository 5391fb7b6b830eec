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
  /** A bold line that ends `text`. */
  emphasis?: string;
}

export function AuthIntro({ icon, title, text, emphasis }: Props): ReactNode {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} size={64} />
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <View>
        <Text color="textSecondary">{text}</Text>
        {emphasis ? <Text weight="semibold">{emphasis}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm }, title: { marginTop: spacing.md } });
