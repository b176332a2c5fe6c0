import { importFields } from './en/import-fields.ts';
import { comparison } from './en/comparison.ts';
import { legalTitles } from './en/legal-titles.ts';
import { listing } from './en/listing.ts';
import { moderation } from './en/moderation.ts';
import { time } from './en/time.ts';
import { validation } from './en/validation.ts';
import { viewingSlot } from './en/viewing-slot.ts';

export const EN_CATALOG = { comparison, importFields, legalTitles, listing, moderation, time, validation, viewingSlot };
