import type { z } from 'zod';
import { parseWithUnknownEnums } from './lenient-parsing';

/** Returns undefined for missing text, invalid JSON or a value of another shape. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return parseWithUnknownEnums(JSON.parse(text ?? ''), schema);
  } catch {
    return undefined;
  }
}
