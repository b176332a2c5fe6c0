import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { useEffect } from 'react';
import { useApiQuery } from '../../../api/use-api-query';
import { usePreference, useSetPreferences } from '../../../api/use-preferences';

interface UnmatchedTextStatus {
  /** Typed words that the results do not reflect. */
  ignoredText: string | undefined;
  /** True until it is known whether the typed words stay as the area. */
  isChecking: boolean;
}

/** Typed words that name no known area are searched as an `areaName`. If no listing has that name, they are ignored. */
export function useUnmatchedText(filters: SearchFilters): UnmatchedTextStatus {
  const unmatchedText = usePreference('unmatchedText');
  const setPreferences = useSetPreferences();
  const isArea = unmatchedText !== undefined && filters.areas?.[0] === unmatchedText;
  const areaFilter = { areas: filters.areas };
  const { data, error, isValidating } = useApiQuery(isArea ? ['listingCount', areaFilter] : null, (apiClient) =>
    apiClient.getListingCount(areaFilter),
  );

  const isUnknown = data?.listingCount === 0 && !isValidating;
  useEffect(() => {
    if (isUnknown) setPreferences({ filters: { ...filters, areas: undefined } });
  }, [isUnknown, filters, setPreferences]);

  return { ignoredText: isArea ? undefined : unmatchedText, isChecking: isArea && !error && !data?.listingCount };
}
