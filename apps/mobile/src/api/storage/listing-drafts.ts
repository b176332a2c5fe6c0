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

const contactSchema = privateDetailsSchema.shape.contacts.element;
/** `role` is null until the lister, an advert or a spreadsheet states it, because seekers read it as a claim. */
const formContactSchema = contactSchema.extend({ role: contactSchema.shape.role.nullable() });
export type FormContact = z.infer<typeof formContactSchema>;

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
  contacts: z.array(formContactSchema),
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

const importedRowSchema = z.object({
  importKey: z.string(),
  rowNumber: z.number(),
  buildingKey: z.string(),
  buildingName: z.string().nullable(),
  /** By field name. The next import compares them, to apply only the cells that changed. */
  sheetHashes: z.record(z.string(), z.number()),
});

const listingDraftSchema = z.object({
  listingId: z.string(),
  /** Present when the draft holds unsaved changes to an existing listing. */
  original: draftOriginalSchema.optional(),
  /** Present when the draft came from a spreadsheet. */
  importedRow: importedRowSchema.optional(),
  stepIndex: z.number(),
  values: listingFormValuesSchema,
});
export type ListingDraft = z.infer<typeof listingDraftSchema>;

export type ImportedDraft = ListingDraft & { importedRow: z.infer<typeof importedRowSchema> };

/** A draft with `original` was submitted after all, and is an ordinary edit. */
export function isImportedDraft(draft: ListingDraft): draft is ImportedDraft {
  return draft.importedRow !== undefined && draft.original === undefined;
}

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
  const draftsById = new Map<string, ListingDraft>();
  const unreadableDrafts: unknown[] = [];
  for (const storedDraft of storedDrafts) {
    const draft = parseWithUnknownEnums(storedDraft, listingDraftSchema);
    if (!draft) unreadableDrafts.push(storedDraft);
    else if (!draftsById.has(draft.listingId)) draftsById.set(draft.listingId, draft);
  }
  return { drafts: [...draftsById.values()], unreadableDrafts };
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
    recentContacts: parseReadableItems(recentContacts, contactSchema),
  }));

export function findDraft(store: DraftStore, listingId: string): ListingDraft | undefined {
  return store.getState().drafts.find((draft) => draft.listingId === listingId);
}

export function saveDrafts(store: DraftStore, drafts: ListingDraft[]): Promise<void> {
  const savedIds = new Set(drafts.map(({ listingId }) => listingId));
  const otherDrafts = store.getState().drafts.filter(({ listingId }) => !savedIds.has(listingId));
  return store.saveState({ drafts: [...drafts, ...otherDrafts] });
}

export function saveDraft(store: DraftStore, draft: ListingDraft): Promise<void> {
  return saveDrafts(store, [draft]);
}

/** Also deletes the drafts' photo files. */
export async function deleteDrafts(store: DraftStore, devicePhotos: DevicePhotos, listingIds: string[]): Promise<void> {
  const deletedIds = new Set(listingIds);
  const { drafts } = store.getState();
  const photos = drafts.flatMap(({ listingId, values }) => (deletedIds.has(listingId) ? values.photos : []));
  await store.saveState({ drafts: drafts.filter(({ listingId }) => !deletedIds.has(listingId)) });
  await Promise.all(photos.map(({ photoKey }) => photoKey && devicePhotos.deletePhoto(photoKey)));
}

export function deleteDraft(store: DraftStore, devicePhotos: DevicePhotos, listingId: string): Promise<void> {
  return deleteDrafts(store, devicePhotos, [listingId]);
}

const draftPhotosSchema = z.object({ values: z.object({ photos: z.array(draftPhotoSchema) }) });

/** The photo files of every draft, including an unreadable one whose photos can still be read. */
export function listDraftPhotoKeys({ drafts, unreadableDrafts }: DraftState): string[] {
  return parseReadableItems([...drafts, ...unreadableDrafts], draftPhotosSchema).flatMap(({ values }) =>
    values.photos.flatMap((photo) => photo.photoKey ?? []),
  );
}
