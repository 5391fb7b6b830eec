import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '@/components/ui/Card';
import { useDevice } from '@/device';
import { useLinks } from '@/hooks/useLinks';
import type { OrganizationDetail } from '@/services/generated';
import { formatPhone, formatWebsite } from '@/utils/contacts';
import { showSuccessToast } from '@/utils/toast';

import { DetailRow } from '../DetailRow';
import { OpeningHours } from '../OpeningHours';

export function ContactCard({ organization }: { organization: OrganizationDetail }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { openLink } = useLinks();
  const { address, hours, phones, website } = organization;

  async function copyAddress(): Promise<void> {
    await links.copyText(address);
    showSuccessToast(t('organization.addressCopied'));
  }

  return (
    <CardGroup>
      <DetailRow
        icon="location-outline"
        text={address}
        trailingIcon="copy-outline"
        aria-label={t('organization.copyAddress', { address })}
        onPress={copyAddress}
      />
      <OpeningHours hours={hours} />
      {phones.map((phone) => (
        <DetailRow
          key={phone}
          icon="call-outline"
          text={formatPhone(phone)}
          color="primary"
          role="link"
          aria-label={t('organization.callNumber', { phone: formatPhone(phone) })}
          onPress={() => openLink(`tel:${phone}`)}
        />
      ))}
      {website && (
        <DetailRow
          icon="globe-outline"
          text={formatWebsite(website)}
          color="primary"
          numberOfLines={1}
          role="link"
          onPress={() => openLink(website)}
        />
      )}
    </CardGroup>
  );
}
