import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface Props {
  /** A whole number from 0 to 5. */
  value: number;
  size?: number;
}

export function Stars({ value, size = 15 }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={1} accessible role="img" aria-label={t('reviews.starsLabel', { value })}>
      {STAR_VALUES.map((star) => (
        <Icon
          key={star}
          name={star <= value ? 'star' : 'star-outline'}
          size={size}
          color={star <= value ? 'star' : 'textSecondary'}
        />
      ))}
    </Row>
  );
}
