import type { EditorOfficeRate } from '@/services/generated';

export function buildEditorRate(fields: Partial<EditorOfficeRate> = {}): EditorOfficeRate {
  return {
    organizationId: 'office-1',
    name: 'Жетысу',
    address: 'проспект Абая, 50',
    currency: 'USD',
    buy: '467.5000',
    sell: '470.9000',
    updatedAt: '2027-01-01T05:00:00Z',
    staleAt: '2027-01-02T05:00:00Z',
    officialRate: '470.1200',
    ...fields,
  };
}
