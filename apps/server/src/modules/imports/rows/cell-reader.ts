import type { Language } from '@house-hunting/domain/i18n/languages';
import { translateMessage } from '@house-hunting/domain/i18n/validation-messages';
import type { ImportField } from '@house-hunting/domain/imports/import-fields';
import type { ImportFault } from '@house-hunting/domain/imports/import-preview-schemas';
import type { z } from 'zod';
import type { Cells } from './sheet-records.ts';

const MAX_QUOTED_LENGTH = 60;

/** Reads one row's cells, and collects a fault for each that it cannot use. */
export class CellReader {
  readonly faults: ImportFault[] = [];
  readonly cells: Cells;
  readonly language: Language;

  constructor(cells: Cells, language: Language) {
    this.cells = cells;
    this.language = language;
  }

  addFault(code: ImportFault['code'], field: ImportField, message?: string): void {
    this.faults.push({ code, field, value: this.cells[field]?.slice(0, MAX_QUOTED_LENGTH), message });
  }

  /** Returns whether `value` passes `schema`, which is a rule of the listing form. */
  validateValue(field: ImportField, value: unknown, schema: z.ZodType): boolean {
    const issue = schema.safeParse(value).error?.issues[0];
    if (issue) this.addFault('invalid_value', field, translateMessage(issue.message, this.language));
    return !issue;
  }

  /** Returns undefined for a blank or faulty cell. */
  readCell<Value>(
    field: ImportField,
    parse: (text: string) => Value | undefined,
    schema?: z.ZodType,
  ): Value | undefined {
    const text = this.cells[field];
    if (text === undefined) return undefined;

    const value = parse(text);
    if (value === undefined) this.addFault('unreadable_value', field);
    else if (schema && !this.validateValue(field, value, schema)) return undefined;
    return value;
  }
}
