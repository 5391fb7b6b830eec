import type { CategoryItem, OrganizationDetail, OrganizationSummary } from '@/services/generated';

export function buildCategory(fields: Partial<CategoryItem> = {}): CategoryItem {
  return {
    id: 'category-1',
    nameRu: 'Аптеки',
    nameKk: 'Дәріханалар',
    icon: 'pharmacy',
    parentId: null,
    organizationCount: 1,
    ...fields,
  };
}

export function buildOrganization(fields: Partial<OrganizationSummary> = {}): OrganizationSummary {
  return {
    id: 'organization-1',
    name: 'Шипа',
    address: 'проспект Абая, 50',
    lat: 51.13,
    lng: 71.43,
    icon: 'pharmacy',
    category: buildCategory(),
    phone: '+77172000000',
    ratingAverage: null,
    ratingCount: 0,
    openStatus: { state: 'open', changesAt: null },
    isExchangeOffice: false,
    isArchived: false,
    ...fields,
  };
}

export function buildOrganizationDetail(
  fields: Partial<OrganizationDetail> = {},
): OrganizationDetail {
  return {
    ...buildOrganization(),
    categoryIds: ['category-1'],
    categories: [buildCategory()],
    tags: [],
    phones: ['+77172000000'],
    website: null,
    hours: [],
    ratingSum: 0,
    starCounts: [0, 0, 0, 0, 0],
    updatedAt: '2027-01-01T00:00:00Z',
    isFavorite: false,
    ...fields,
  };
}
