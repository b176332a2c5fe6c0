import { z } from 'zod';
import { IMPORT_FIELDS } from './import-fields.ts';
import { MAX_IMPORT_CORRECTION_COUNT, MAX_IMPORT_CORRECTION_LENGTH, MAX_IMPORT_ROW_COUNT } from './import-limits.ts';

const importOptionsSchema = z.object({
  /** The default is the first worksheet with known headers. */
  worksheetIndex: z.int().min(0).optional(),
  /** Each overrides the header of one column. A null `field` ignores the column. */
  assignments: z.array(z.object({ columnIndex: z.int().min(0), field: z.enum(IMPORT_FIELDS).nullable() })).optional(),
  /** Each replaces one cell, also of a field that has no column. */
  corrections: z
    .array(
      z.object({
        rowNumber: z.int(),
        field: z.enum(IMPORT_FIELDS),
        value: z.string().max(MAX_IMPORT_CORRECTION_LENGTH),
      }),
    )
    .max(MAX_IMPORT_CORRECTION_COUNT)
    .optional(),
  /** Rows to leave out of the preview. */
  excludedRowNumbers: z.array(z.int()).max(MAX_IMPORT_ROW_COUNT).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected JSON' });
    return z.NEVER;
  }
}

/** The query of `POST /imports/preview`, whose body is the file. `options` is `ImportOptions` as JSON. */
export const importPreviewQuerySchema = z.object({
  options: z.string().transform(parseJson).pipe(importOptionsSchema).optional(),
});
