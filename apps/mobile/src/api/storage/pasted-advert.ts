import { z } from 'zod';

/** The text on the Add listing screen, until it becomes a draft. */
export const pastedAdvertStateSchema = z.object({ text: z.string() });
export type PastedAdvertState = z.infer<typeof pastedAdvertStateSchema>;

export const EMPTY_PASTED_ADVERT_STATE: PastedAdvertState = { text: '' };
