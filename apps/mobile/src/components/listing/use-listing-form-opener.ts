import { useApiClient } from '../../api/api-context';
import { useDevice } from '../../device/device-context';
import { useAppNavigation } from '../routes';
import { fetchDraftOriginal } from './fetch-draft-original';
import { STEP_INDEXES, toAnotherUnitValues } from './listing-form-values';

interface ListingFormOpener {
  addListing(): void;
  editListing(listingId: string): Promise<void>;
  duplicateListing(listingId: string): Promise<void>;
  addAnotherUnit(listingId: string): Promise<void>;
}

export function useListingFormOpener(): ListingFormOpener {
  const apiClient = useApiClient();
  const device = useDevice();
  const navigation = useAppNavigation();

  return {
    addListing() {
      navigation.navigate('AddListing');
    },
    async editListing(listingId) {
      const original = await fetchDraftOriginal(apiClient, listingId);
      navigation.navigate('ListingForm', {
        draft: { listingId, stepIndex: STEP_INDEXES.photos, values: original.values, original },
      });
    },
    async addAnotherUnit(listingId) {
      const { values } = await fetchDraftOriginal(apiClient, listingId);
      navigation.navigate('ListingForm', {
        draft: { listingId: device.createUuid(), stepIndex: STEP_INDEXES.photos, values: toAnotherUnitValues(values) },
      });
    },
    async duplicateListing(listingId) {
      const { values } = await fetchDraftOriginal(apiClient, listingId);
      navigation.navigate('ListingForm', {
        draft: {
          listingId: device.createUuid(),
          stepIndex: STEP_INDEXES.details,
          values: { ...values, vacantUnitCount: 1 },
        },
      });
    },
  };
}
