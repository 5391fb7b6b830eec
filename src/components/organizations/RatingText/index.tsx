import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing, typography } from '@/theme';

interface Props {
  average: string | null;
  count: number;
  variant?: 'caption' | 'body';
}

/** A star with "4.0 (1)", or "—" without reviews. */
export function RatingText({ average, count, variant = 'caption' }: Props): ReactNode {
  const { t } = useTranslation();
  if (average === null) {
    return (
      <Row gap={spacing.xs} accessible aria-label={t('directory.rating.none')}>
        <Icon name="star-outline" size={typography[variant].fontSize} color="textSecondary" />
        <Text variant={variant} color="textSecondary">
          —
        </Text>
      </Row>
    );
  }
  return (
    <Row gap={spacing.xs} accessible aria-label={t('directory.rating.label', { average, count })}>
      <Icon name="star" size={typography[variant].fontSize} color="star" />
      <Text variant={variant} color="textSecondary">
        <Text variant={variant} weight="bold">
          {average}
        </Text>
        {` (${count})`}
      </Text>
    </Row>
  );
}
