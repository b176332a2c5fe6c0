import { useEffect } from 'react';
import { findDraft } from '../../api/storage/listing-drafts';
import { useSignedInState } from '../../api/viewer-context';
import { useAppNavigation } from '../../components/routes';

/** At launch, reopens the form if Android killed the app while its camera or gallery was open. */
export function useResumeInterruptedForm(): void {
  const navigation = useAppNavigation();
  const { draftStore } = useSignedInState().storage;

  useEffect(() => {
    const { pickerListingId } = draftStore.getState();
    const draft = pickerListingId && findDraft(draftStore, pickerListingId);
    if (draft) navigation.navigate('ListingForm', { draft });
  }, [draftStore, navigation]);
}
