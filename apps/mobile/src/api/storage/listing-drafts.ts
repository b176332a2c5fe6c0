import { LISTING_STATUSES } from '@house-hunting/domain/listings/listing-enums';
import { listingTermsSchema } from '@house-hunting/domain/listings/listing-schemas';
import { privateDetailsSchema, type Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { uploadedPhotoSchema } from '@house-hunting/domain/photos/photo-schemas';
import { z } from 'zod';
import type { DevicePhotos } from '../../device/device';
import { parseReadableItems, parseWithUnknownEnums } from './lenient-parsing';
import type { PersistedStore } from './persisted-store';

const draftPhotoSchema = z.object({
  /** Identifies the photo within its draft. */
  id: z.string(),
  /** The copy on this phone. A photo of an existing listing has none. */
  photoKey: z.string().optional(),
  upload: uploadedPhotoSchema.optional(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** The Listing Form's values as they were typed, valid or not. */
const listingFormValuesSchema = listingTermsSchema.omit({ photoUrls: true, photoThumbhashes: true }).extend({
  photos: z.array(draftPhotoSchema),
  /** These two are null until the lister, an advert or a spreadsheet states them. */
  type: listingTermsSchema.shape.type.nullable(),
  bedrooms: z.number().nullable(),
  rentKes: z.string(),
  monthlyChargesKes: z.string(),
  depositKes: z.string(),
  agentFeeKes: z.string().default(''),
  vacantUnitCount: z.number(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  arrivalNote: z.string(),
  contacts: privateDetailsSchema.shape.contacts,
  hasContactConsent: z.boolean(),
});
export type ListingFormValues = z.infer<typeof listingFormValuesSchema>;

const draftOriginalSchema = z.object({
  values: listingFormValuesSchema,
  status: z.enum(LISTING_STATUSES),
  revision: z.string().optional(),
  rejectReason: z.string().optional(),
  activeBookingCount: z.number().optional(),
});
/** The listing as the server had it when the draft was last based on it. */
export type DraftOriginal = z.infer<typeof draftOriginalSchema>;

const listingDraftSchema = z.object({
  listingId: z.string(),
  /** Present when the draft holds unsaved changes to an existing listing. */
  original: draftOriginalSchema.optional(),
  stepIndex: z.number(),
  values: listingFormValuesSchema,
});
export type ListingDraft = z.infer<typeof listingDraftSchema>;

export interface DraftState {
  drafts: ListingDraft[];
  /** Stored drafts that fail `listingDraftSchema`. They stay in storage, and each launch parses them again. */
  unreadableDrafts: unknown[];
  /** Set while photos are being picked and stored, so that the form can reopen if Android kills the app meanwhile. */
  pickerListingId?: string;
  recentContacts: Contact[];
}
export type DraftStore = PersistedStore<DraftState>;

export const EMPTY_DRAFT_STATE: DraftState = { drafts: [], unreadableDrafts: [], recentContacts: [] };

/** `storedDrafts` are newest first. Of two readable drafts of one listing, the newer one is kept. */
function parseDrafts(storedDrafts: unknown[]): Pick<DraftState, 'drafts' | 'unreadableDrafts'> {
  const drafts: ListingDraft[] = [];
  const unreadableDrafts: unknown[] = [];
  for (const storedDraft of storedDrafts) {
    const draft = parseWithUnknownEnums(storedDraft, listingDraftSchema);
    if (!draft) unreadableDrafts.push(storedDraft);
    else if (!drafts.some(({ listingId }) => listingId === draft.listingId)) drafts.push(draft);
  }
  return { drafts, unreadableDrafts };
}

const storedListSchema = z.array(z.unknown()).catch([]);

export const draftStateSchema: z.ZodType<DraftState> = z
  .object({
    drafts: storedListSchema,
    unreadableDrafts: storedListSchema,
    pickerListingId: z.string().optional(),
    recentContacts: storedListSchema,
  })
  .transform(({ drafts, unreadableDrafts, pickerListingId, recentContacts }) => ({
    ...parseDrafts([...drafts, ...unreadableDrafts]),
    pickerListingId,
    recentContacts: parseReadableItems(recentContacts, privateDetailsSchema.shape.contacts.element),
  }));

export function findDraft(store: DraftStore, listingId: string): ListingDraft | undefined {
  return store.getState().drafts.find((draft) => draft.listingId === listingId);
}

function listOtherDrafts(store: DraftStore, listingId: string): ListingDraft[] {
  return store.getState().drafts.filter((draft) => draft.listingId !== listingId);
}

export function saveDraft(store: DraftStore, draft: ListingDraft): Promise<void> {
  return store.saveState({ drafts: [draft, ...listOtherDrafts(store, draft.listingId)] });
}

/** Also deletes the draft's photo files. */
export async function deleteDraft(store: DraftStore, devicePhotos: DevicePhotos, listingId: string): Promise<void> {
  const photoKeys = findDraft(store, listingId)?.values.photos.flatMap((photo) => photo.photoKey ?? []) ?? [];
  await store.saveState({ drafts: listOtherDrafts(store, listingId) });
  await Promise.all(photoKeys.map((photoKey) => devicePhotos.deletePhoto(photoKey)));
}

const draftPhotosSchema = z.object({ values: z.object({ photos: z.array(draftPhotoSchema) }) });

/** The photo files of every draft, including an unreadable one whose photos can still be read. */
export function listDraftPhotoKeys({ drafts, unreadableDrafts }: DraftState): string[] {
  return parseReadableItems([...drafts, ...unreadableDrafts], draftPhotosSchema).flatMap(({ values }) =>
    values.photos.flatMap((photo) => photo.photoKey ?? []),
  );
}
