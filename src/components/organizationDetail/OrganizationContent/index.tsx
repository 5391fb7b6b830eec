import type { ReactNode } from 'react';

import { OrganizationRates } from '@/components/rates/OrganizationRates';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { SkeletonBlock, SkeletonLines, SkeletonRows } from '@/components/ui/Skeleton';
import type { OrganizationDetail } from '@/services/generated';
import { radii } from '@/theme';

import { ContactCard } from '../ContactCard';
import { OrganizationActions } from '../OrganizationActions';
import { OrganizationHeading } from '../OrganizationHeading';

interface Props {
  organization: OrganizationDetail;
}

export function OrganizationContent({ organization }: Props): ReactNode {
  const { id, tags, isExchangeOffice } = organization;
  return (
    <>
      <OrganizationHeading organization={organization} />
      <OrganizationActions organization={organization} />
      {isExchangeOffice && <OrganizationRates organizationId={id} />}
      <ContactCard organization={organization} />
      {tags.length > 0 && (
        <Row wrap gap={6}>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Row>
      )}
    </>
  );
}

export function OrganizationSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="70%" height={28} />
      <SkeletonLines />
      <SkeletonBlock height={64} radius={radii.button} />
      <SkeletonRows count={3} tileSize={20} />
    </>
  );
}
