import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCityTime } from '@/hooks/useCityTime';
import type { OpenStatus } from '@/services/generated';

import { describeOpenStatus } from './describeOpenStatus';

interface Props {
  status: OpenStatus;
  variant?: 'caption' | 'body';
}

export function OpenStatusText({ status, variant = 'caption' }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, color } = describeOpenStatus(status, useCityTime(), t);
  return (
    <Text variant={variant} color={color} style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
