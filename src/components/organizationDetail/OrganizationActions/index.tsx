import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteSheet } from '@/components/map/RouteSheet';
import { useReviewActions } from '@/components/reviews/ReviewSheets';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { useFavoriteToggle } from '@/hooks/directory/useFavoriteToggle';
import { useLinks } from '@/hooks/useLinks';
import { useRouteLauncher } from '@/hooks/useRouteLauncher';
import type { OrganizationDetail } from '@/services/generated';
import { formatPhone } from '@/utils/contacts';

import { ActionTile } from '../ActionTile';

interface Props {
  organization: OrganizationDetail;
}

export function OrganizationActions({ organization }: Props): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  const { openRoute, routeSheet } = useRouteLauncher();
  const { openReviewForm } = useReviewActions();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(organization);
  const [isChoosingPhone, setIsChoosingPhone] = useState(false);
  const { phone, phones, isArchived } = organization;
  const callPhone = (number: string): void => void openLink(`tel:${number}`);

  return (
    <>
      <Row wrap gap={6}>
        <ActionTile
          icon="navigate"
          label={t('map.route.action')}
          isPrimary={!isArchived}
          onPress={() => openRoute(organization)}
        />
        {phone && (
          <ActionTile
            icon="call-outline"
            label={t('organization.actions.call')}
            onPress={() => (phones.length > 1 ? setIsChoosingPhone(true) : callPhone(phone))}
          />
        )}
        <ActionTile
          icon={isFavorite ? 'heart' : 'heart-outline'}
          label={t(`organization.actions.${isFavorite ? 'removeFavorite' : 'addFavorite'}`)}
          onPress={toggleFavorite}
        />
        {!isArchived && (
          <ActionTile
            icon="create-outline"
            label={t('organization.actions.review')}
            onPress={() => openReviewForm(organization)}
          />
        )}
      </Row>
      <RouteSheet {...routeSheet} />
      <OptionSheet
        isOpen={isChoosingPhone}
        onClose={() => setIsChoosingPhone(false)}
        title={t('organization.choosePhone')}
        options={phones.map((value) => ({
          value,
          label: formatPhone(value),
          icon: 'call-outline',
        }))}
        onSelect={callPhone}
      />
    </>
  );
}
