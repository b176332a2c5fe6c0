import { z } from 'zod';

/** Returns undefined for missing text, invalid JSON or a value of another shape. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
