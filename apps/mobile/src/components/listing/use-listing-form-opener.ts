import type { ListingStatus } from '@house-hunting/domain/listings/listing-enums';
import { useApiClient } from '../../api/api-context';
import type { ListingFormValues } from '../../api/storage/listing-drafts';
import { useDevice } from '../../device/device-context';
import { useAppNavigation } from '../routes';
import { EMPTY_FORM_VALUES, STEP_INDEXES, toFormValues } from './listing-form-values';

interface ListingFormOpener {
  addListing(): void;
  editListing(listingId: string): Promise<void>;
  duplicateListing(listingId: string): Promise<void>;
}

export function useListingFormOpener(): ListingFormOpener {
  const apiClient = useApiClient();
  const device = useDevice();
  const navigation = useAppNavigation();

  async function fetchFormValues(listingId: string): Promise<{ values: ListingFormValues; status: ListingStatus }> {
    const [listing, details] = await Promise.all([
      apiClient.getListing(listingId),
      apiClient.getUnlockedListing(listingId),
    ]);
    return { values: toFormValues(listing, details), status: listing.status };
  }

  return {
    addListing() {
      navigation.navigate('ListingForm', {
        draft: { listingId: device.createUuid(), stepIndex: STEP_INDEXES.photos, values: EMPTY_FORM_VALUES },
      });
    },
    async editListing(listingId) {
      const original = await fetchFormValues(listingId);
      navigation.navigate('ListingForm', {
        draft: { listingId, stepIndex: STEP_INDEXES.photos, values: original.values, original },
      });
    },
    async duplicateListing(listingId) {
      const { values } = await fetchFormValues(listingId);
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
