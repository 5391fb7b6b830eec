import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';
import type { OrganizationSummary, Pin } from '@/services/generated';
import { spacing } from '@/theme';

import { CategoryTile } from '../CategoryTile';
import { OpenStatusText } from '../OpenStatusText';
import { RatingText } from '../RatingText';

interface Props {
  /** A pin is enough for the name, the distance and the open status. */
  organization: Pin & Partial<OrganizationSummary>;
  /** Called before the organization's page opens. */
  onOpen?: () => void;
  /** Adds a route button. */
  onRoute?: (organization: Pin) => void;
}

/** Each response of a search brings new objects, also for the rows that it did not change. */
function arePropsEqual(previous: Props, next: Props): boolean {
  const organization = copyWithStructuralSharing(previous.organization, next.organization);
  return shallowEqual(previous, { ...next, organization });
}

/** Opens the organization's page. It shows the distance once the user's position is known. */
export const OrganizationRow = memo(function OrganizationRow({
  organization,
  onOpen,
  onRoute,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const distanceText = useDistanceText(organization);
  const { id, name, category, address, ratingAverage = null, ratingCount } = organization;
  const details = [category && getLocalName(category, language), address].filter(Boolean);
  const hasRouteButton = onRoute !== undefined;
  const distance = distanceText && (
    <Text variant={hasRouteButton ? 'badge' : 'caption'} weight="regular" color="textSecondary">
      {distanceText}
    </Text>
  );

  return (
    <Row gap={0}>
      <Touchable
        onPress={() => {
          onOpen?.();
          router.push({ pathname: '/organizations/[id]', params: { id } });
        }}
        style={[styles.main, hasRouteButton && styles.mainBeforeRoute]}
      >
        <CategoryTile icon={organization.icon} />
        <View style={styles.texts}>
          <Row style={styles.titleRow}>
            <Text variant="subheading" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            {!hasRouteButton && distance}
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {details.join(' · ')}
          </Text>
          <Row wrap style={styles.statusRow}>
            {ratingCount !== undefined && (
              <RatingText average={ratingAverage} count={ratingCount} />
            )}
            {organization.isArchived ? (
              <Text variant="caption" color="error">
                {t('directory.status.archived')}
              </Text>
            ) : (
              <OpenStatusText status={organization.openStatus} />
            )}
          </Row>
        </View>
      </Touchable>
      {onRoute && (
        <View style={styles.route}>
          <IconButton
            icon="navigate"
            variant="muted"
            color="primary"
            label={t('map.route.actionFor', { name })}
            onPress={() => onRoute(organization)}
          />
          {distance}
        </View>
      )}
    </Row>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  mainBeforeRoute: { paddingRight: 0 },
  texts: { flex: 1, gap: 1 },
  titleRow: { alignItems: 'baseline' },
  name: { flex: 1 },
  statusRow: { rowGap: 0 },
  route: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
});
