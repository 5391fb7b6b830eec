import { useEffect, useState } from 'react';

import {
  api,
  type ListOrganizationImportsResponse,
  type OrganizationImportDetail,
  type OrganizationImportSummary,
} from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';

import { type QueryState, useCachedQuery } from '../useCachedQuery';
import type { QueryOptions } from '../useOfflineCopy';

const POLLING_INTERVAL_MS = 1500;
const DIRECTORY_TAGS = ['organizations', 'categories', 'tags', 'officeRates', 'summary'] as const;

export type ImportStage = 'checking' | 'checked' | 'importing' | 'imported' | 'failed';

export function isImportActive({ status }: OrganizationImportSummary): boolean {
  return status === 'pending' || status === 'running';
}

export function getImportStage({ status, dryRun }: OrganizationImportSummary): ImportStage {
  if (status === 'failed') return 'failed';
  if (status === 'finished') return dryRun ? 'checked' : 'imported';
  return dryRun ? 'checking' : 'importing';
}

function createOptions(isPolling: boolean): QueryOptions {
  const pollingInterval = isPolling ? POLLING_INTERVAL_MS : 0;
  return { persist: false, refetchOnMountOrArgChange: true, pollingInterval };
}

/** The worker changes the directory after the request that queued the import has returned. */
function useDirectoryRefetch(imports: OrganizationImportSummary[]): void {
  const dispatch = useAppDispatch();
  const appliedIds = imports
    .filter((summary) => !summary.dryRun && !isImportActive(summary))
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (appliedIds) dispatch(api.util.invalidateTags([...DIRECTORY_TAGS]));
  }, [dispatch, appliedIds]);
}

/** The latest imports, polled while one of them is queued or running. */
export function useImportHistory(): QueryState<ListOrganizationImportsResponse> {
  const [isPolling, setIsPolling] = useState(false);
  const endpoint = api.endpoints.listOrganizationImports;
  const query = useCachedQuery(endpoint, {}, createOptions(isPolling));
  const isActive = query.data?.items.some(isImportActive) ?? false;
  if (isActive !== isPolling) setIsPolling(isActive);
  useDirectoryRefetch(query.data?.items ?? []);
  return query;
}

/** One import with its report, polled until it ends. */
export function useImportReport(id: string): QueryState<OrganizationImportDetail> {
  const [isPolling, setIsPolling] = useState(false);
  const endpoint = api.endpoints.getOrganizationImport;
  const query = useCachedQuery(endpoint, { id }, createOptions(isPolling));
  const isActive = query.data !== undefined && isImportActive(query.data);
  if (isActive !== isPolling) setIsPolling(isActive);
  useDirectoryRefetch(query.data ? [query.data] : []);
  return query;
}
