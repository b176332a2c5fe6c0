import type { Page } from '@house-hunting/domain/paging/page-schemas';
import { useRef } from 'react';
import type { ApiClient } from './api-client';
import { useApiClient } from './api-context';
import { toCacheKey, type QueryKey } from './query-key';
import { useAction, type Action } from './use-action';
import { useApiQuery, type MutableQuery, type QueryOptions } from './use-api-query';

export interface Paging {
  hasMore: boolean;
  loadMoreAction: Action;
}

export interface PagedQuery<PageData> extends MutableQuery<PageData[]> {
  paging: Paging;
}

type PageFetcher<PageData> = (apiClient: ApiClient, cursor: string | undefined) => Promise<PageData>;

async function fetchPages<PageData extends Page>(
  apiClient: ApiClient,
  fetchPage: PageFetcher<PageData>,
  pageCount: number,
): Promise<PageData[]> {
  const pages: PageData[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null && pages.length < pageCount) {
    const page = await fetchPage(apiClient, cursor);
    pages.push(page);
    cursor = page.nextCursor;
  }
  return pages;
}

/**
 * A list in one cache entry. Loading more fetches exactly one page, whereas `useSWRInfinite` either refetches the
 * first page each time or stops revalidating on reconnect.
 */
export function usePagedQuery<PageData extends Page>(
  key: QueryKey | null,
  fetchPage: PageFetcher<PageData>,
  options?: QueryOptions<PageData[]>,
): PagedQuery<PageData> {
  const apiClient = useApiClient();
  const cacheKey = key && toCacheKey(key);
  // A reload fetches as many pages as the user has scrolled through since the key last changed.
  const scrolledRef = useRef({ cacheKey, pageCount: 1 });
  const query = useApiQuery(
    key,
    () =>
      fetchPages(apiClient, fetchPage, scrolledRef.current.cacheKey === cacheKey ? scrolledRef.current.pageCount : 1),
    options,
  );
  const nextCursor = query.data?.at(-1)?.nextCursor;

  const loadMoreAction = useAction(async () => {
    if (!nextCursor) return;
    const page = await fetchPage(apiClient, nextCursor);
    const pages = await query.mutate(
      (currentPages) => (currentPages?.at(-1)?.nextCursor === nextCursor ? [...currentPages, page] : currentPages),
      { revalidate: false },
    );
    scrolledRef.current = { cacheKey, pageCount: pages?.length ?? 1 };
  });

  return { ...query, paging: { hasMore: Boolean(nextCursor), loadMoreAction } };
}
