import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/layout/TabHeader';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

const SEGMENTS = ['offices', 'market', 'official'] as const;
type Segment = (typeof SEGMENTS)[number];

/** The segment is a route parameter, so that other screens and links can open it. */
export function showSegment(segment: Segment): void {
  router.setParams({ segment });
}

export function RatesHeader({
  segment,
  children,
}: PropsWithChildren<{ segment: Segment }>): ReactNode {
  const { t } = useTranslation();
  return (
    <TabHeader>
      <SegmentedControl
        on="header"
        options={SEGMENTS.map((value) => ({ value, label: t(`rates.segments.${value}`) }))}
        value={segment}
        onChange={showSegment}
      />
      {children}
    </TabHeader>
  );
}

export function RatesHeaderCaption({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} color="onHeaderSecondary" />
      <Text variant="caption" color="onHeaderSecondary" style={styles.caption}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
