import { z } from 'zod';

export const bookingSettingsSchema = z.object({ bookingFeeKes: z.number(), lockHours: z.number() });
export type BookingSettings = z.infer<typeof bookingSettingsSchema>;

export const appSettingsSchema = bookingSettingsSchema.extend({ mapTileUrl: z.string(), supportEmail: z.string() });
export type AppSettings = z.infer<typeof appSettingsSchema>;

export const LEGAL_PAGE_NAMES = ['privacy', 'terms', 'refunds', 'delete-account'] as const;
export type LegalPageName = (typeof LEGAL_PAGE_NAMES)[number];
