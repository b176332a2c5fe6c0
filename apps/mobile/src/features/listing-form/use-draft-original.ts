import { useState } from 'react';
import { useApiClient } from '../../api/api-context';
import type { DraftOriginal, ListingDraft, ListingFormValues } from '../../api/storage/listing-drafts';
import { fetchDraftOriginal } from '../../components/listing/fetch-draft-original';
import { rebaseDraft, type Rebase } from '../../components/listing/rebase-draft';

export interface EditConflict {
  latest: DraftOriginal;
  rebase: Rebase;
}

interface DraftOriginalState {
  /** The listing that the form's values are based on. Undefined for a new listing. */
  original: DraftOriginal | undefined;
  /** Set while the server's listing has changes that the user has not accepted. */
  conflict: EditConflict | undefined;
  /** Returns the server's listing, or undefined after a conflict. */
  refreshOriginal(): Promise<DraftOriginal | undefined>;
  /** Bases the form on `conflict.latest`, with `values` as its content. */
  resolveConflict(values: ListingFormValues): void;
  dismissConflict(): void;
}

/** Keeps an edit based on the listing's latest state. */
export function useDraftOriginal(
  draft: ListingDraft,
  getValues: () => ListingFormValues,
  setValues: (values: ListingFormValues) => void,
): DraftOriginalState {
  const apiClient = useApiClient();
  const [original, setOriginal] = useState(draft.original);
  const [conflict, setConflict] = useState<EditConflict>();

  return {
    original,
    conflict,
    async refreshOriginal() {
      if (!original) return undefined;
      const latest = await fetchDraftOriginal(apiClient, draft.listingId);
      const rebase = rebaseDraft(original.values, getValues(), latest.values);
      if (rebase.newerGroups.length > 0) {
        setConflict({ latest, rebase });
        return undefined;
      }
      setOriginal(latest);
      return latest;
    },
    resolveConflict(values) {
      setValues(values);
      setOriginal(conflict?.latest);
      setConflict(undefined);
    },
    dismissConflict: () => setConflict(undefined),
  };
}
