import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useOwnReview } from '@/hooks/reviews/useOwnReview';
import { useStyles } from '@/hooks/useTheme';
import type { OrganizationDetail } from '@/services/generated';
import { radii, spacing, type Theme } from '@/theme';

import { useReviewActions } from '../ReviewSheets';
import { STAR_VALUES } from '../Stars';

const STARS_DESCENDING = [...STAR_VALUES].reverse();

interface Props {
  organization: OrganizationDetail;
}

/** The average, the distribution of stars and the invitation to write a review. */
export function RatingSummary({ organization }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openReviewForm } = useReviewActions();
  const ownReview = useOwnReview(organization.id).data;
  const { ratingAverage, ratingCount, isArchived } = organization;

  return (
    <Card padded style={styles.card}>
      {ratingCount > 0 ? (
        <Row gap={spacing.xl}>
          <View accessible style={styles.average}>
            <Text variant="display">{ratingAverage}</Text>
            <Text variant="caption" color="textSecondary">
              {t('reviews.ratingCount', { count: ratingCount })}
            </Text>
          </View>
          <StarDistribution organization={organization} />
        </Row>
      ) : (
        <Text color="textSecondary" align="center">
          {t(isArchived || ownReview ? 'reviews.noRatings' : 'reviews.firstReviewInvitation')}
        </Text>
      )}
      {!ownReview && !isArchived && (
        <Button
          label={t('reviews.write')}
          icon="create-outline"
          variant="secondary"
          compact
          onPress={() => openReviewForm(organization)}
        />
      )}
    </Card>
  );
}

function StarDistribution({ organization: { starCounts, ratingCount } }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.distribution}>
      {STARS_DESCENDING.map((value) => {
        const count = starCounts[value - 1] ?? 0;
        const label = `${t('reviews.starsLabel', { value })}: ${count}`;
        return (
          <Row key={value} gap={spacing.xs} accessible role="img" aria-label={label}>
            <Text variant="badge" color="textSecondary" tabular>
              {value}
            </Text>
            <Icon name="star" size={10} color="textSecondary" />
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
            </View>
            <Text
              variant="badge"
              weight="regular"
              color="textSecondary"
              align="right"
              tabular
              style={styles.count}
            >
              {count}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: { gap: spacing.md },
    average: { minWidth: 72, alignItems: 'center' },
    distribution: { flex: 1, gap: 2 },
    track: {
      flex: 1,
      height: 6,
      marginLeft: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.star },
    count: { minWidth: 24 },
  });
}
