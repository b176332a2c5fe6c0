import { importFields } from './sw/import-fields.ts';
import { comparison } from './sw/comparison.ts';
import { legalTitles } from './sw/legal-titles.ts';
import { listing } from './sw/listing.ts';
import { moderation } from './sw/moderation.ts';
import { time } from './sw/time.ts';
import { validation } from './sw/validation.ts';
import { viewingSlot } from './sw/viewing-slot.ts';

export const SW_CATALOG = { comparison, importFields, legalTitles, listing, moderation, time, validation, viewingSlot };
