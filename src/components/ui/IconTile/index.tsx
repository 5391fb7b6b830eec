import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Hue } from '@/theme';

import { Icon, type IconName } from '../Icon';

interface Props {
  icon: IconName;
  hue?: Hue | 'primary';
  size?: number;
}

export function IconTile({ icon, hue = 'primary', size = 44 }: Props): ReactNode {
  const backgroundColor = useTheme().colors[`${hue}Container`];
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <Icon name={icon} color={hue} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
