import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type EditorOrganization,
  type OrganizationCreate,
  useCreateOrganizationMutation,
  useDeleteOrganizationMutation,
  useUpdateOrganizationMutation,
} from '@/services/generated';
import { getDraftKey } from '@/store/drafts';
import { formatPhone } from '@/utils/contacts';
import type { Coordinates } from '@/utils/region';
import { createOptionalText, createRequiredText } from '@/utils/validation';

import { type EditorForm, useEditorForm } from '../editor/useEditorForm';

export const ORGANIZATION_LIMITS = {
  nameLength: 200,
  addressLength: 300,
  websiteLength: 2000,
  phoneLength: 50,
  phoneCount: 20,
  categoryCount: 20,
  tagCount: 50,
};

export interface OrganizationValues extends Pick<
  EditorOrganization,
  'name' | 'address' | 'categoryIds' | 'tags' | 'phones' | 'hours' | 'isExchangeOffice'
> {
  position: Coordinates | null;
  website: string;
}

const NEW_ORGANIZATION: OrganizationValues = {
  name: '',
  address: '',
  position: null,
  categoryIds: [],
  tags: [],
  phones: [],
  website: '',
  hours: [],
  isExchangeOffice: false,
};

function createSchema(t: TFunction): z.ZodType<OrganizationValues, OrganizationValues> {
  return z.object({
    name: createRequiredText(t, ORGANIZATION_LIMITS.nameLength),
    address: createRequiredText(t, ORGANIZATION_LIMITS.addressLength),
    position: z.custom<Coordinates | null>(Boolean, t('editorDirectory.position.required')),
    categoryIds: z.array(z.string()),
    tags: z.array(z.string()),
    phones: z.array(z.string().trim()),
    website: createOptionalText(t, ORGANIZATION_LIMITS.websiteLength),
    hours: z.array(z.object({ day: z.number(), open: z.string(), close: z.string() })),
    isExchangeOffice: z.boolean(),
  });
}

function toFormValues(organization: EditorOrganization): OrganizationValues {
  const { name, address, lat, lng, categoryIds, tags, phones, hours } = organization;
  return {
    name,
    address,
    position: { lat, lng },
    categoryIds,
    tags,
    phones: phones.map(formatPhone),
    website: organization.website ?? '',
    hours,
    isExchangeOffice: organization.isExchangeOffice,
  };
}

function toRequestFields({ position, ...values }: OrganizationValues): OrganizationCreate {
  if (!position) throw new Error('Validation passed without position.');
  return {
    ...values,
    ...position,
    phones: values.phones.filter(Boolean),
    website: values.website || null,
  };
}

/** Edits `organization`, or creates one when it is undefined. `submit` takes the new `isArchived`. */
export function useOrganizationForm(
  organization: EditorOrganization | undefined,
): EditorForm<OrganizationValues, { isArchived: boolean }> {
  const { t } = useTranslation();
  const [createOrganization] = useCreateOrganizationMutation();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const [deleteOrganization] = useDeleteOrganizationMutation();

  return useEditorForm<OrganizationValues, { isArchived: boolean }>({
    draftKey: getDraftKey('organizations', organization?.id),
    schema: createSchema(t),
    storedValues: organization ? toFormValues(organization) : NEW_ORGANIZATION,
    version: organization?.version,
    save(values, version, { isArchived }) {
      const fields = { ...toRequestFields(values), isArchived };
      if (!organization || !version)
        return createOrganization({ organizationCreate: fields }).unwrap();
      const organizationUpdate = { ...fields, version };
      return updateOrganization({ id: organization.id, organizationUpdate }).unwrap();
    },
    remove: organization && (() => deleteOrganization({ id: organization.id }).unwrap()),
  });
}
