import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpenStatusText } from '@/components/organizations/OpenStatusText';
import { RatingText } from '@/components/organizations/RatingText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';
import type { OrganizationDetail } from '@/services/generated';
import { spacing } from '@/theme';

interface Props {
  organization: OrganizationDetail;
}

export function OrganizationHeading({ organization }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const distanceText = useDistanceText(organization);
  const { name, categories, isArchived } = organization;
  const categoryNames = categories.map((category) => getLocalName(category, language)).join(', ');
  const subtitle = [categoryNames, distanceText].filter(Boolean).join(' · ');

  return (
    <>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {name}
        </Text>
        {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
        <Row wrap gap={spacing.md}>
          <RatingText
            variant="body"
            average={organization.ratingAverage}
            count={organization.ratingCount}
          />
          {!isArchived && <OpenStatusText variant="body" status={organization.openStatus} />}
        </Row>
      </View>
      {isArchived && (
        <Notice tone="warning" icon="archive-outline" text={t('organization.archived')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
