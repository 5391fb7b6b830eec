import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { EDITOR_LIST_OPTIONS } from '@/hooks/editor/useListFilters';
import { ORGANIZATION_LIMITS } from '@/hooks/editorDirectory/useOrganizationForm';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { api, type GeocodeCandidate } from '@/services/generated';

const MIN_ADDRESS_LENGTH = 3;
const DEBOUNCE_MS = 350;

interface Props {
  address: string;
  onSelect: (candidate: GeocodeCandidate) => void;
}

/** The geocoder's candidates for `address`, or the reason why there are none. */
export function AddressSuggestions({ address: typedAddress, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const address = useDebouncedValue(typedAddress.trim(), DEBOUNCE_MS);
  const isSearchable =
    address.length >= MIN_ADDRESS_LENGTH && address.length <= ORGANIZATION_LIMITS.addressLength;
  const { data, error, refresh } = useCachedQuery(
    api.endpoints.geocodeAddress,
    isSearchable ? { address } : skipToken,
    EDITOR_LIST_OPTIONS,
  );

  if (!data) {
    return (
      error && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          text={t('editorDirectory.position.failed')}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )
    );
  }
  if (data.items.length === 0) {
    const reason = data.isAddressTableEmpty ? 'tableEmpty' : 'notFound';
    return (
      <Notice icon="information-circle-outline" text={t(`editorDirectory.position.${reason}`)} />
    );
  }
  return (
    <CardGroup>
      {data.items.map((candidate) => {
        const isStreet = candidate.precision === 'street';
        return (
          <MenuRow
            key={`${candidate.label}/${candidate.lat}/${candidate.lng}`}
            icon={isStreet ? 'trail-sign-outline' : 'location-outline'}
            label={candidate.label}
            description={isStreet ? t('editorDirectory.position.streetOnly') : undefined}
            trailingIcon={null}
            onPress={() => onSelect(candidate)}
          />
        );
      })}
    </CardGroup>
  );
}
