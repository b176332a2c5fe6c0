import { setIn } from 'formik';
import type { z } from 'zod';

function isUnknownEnumValue(issue: z.core.$ZodIssue): issue is z.core.$ZodIssueInvalidValue {
  return issue.code === 'invalid_value' && typeof issue.input === typeof issue.values[0];
}

/**
 * Parses `value`, and keeps each enum value that only a newer server knows. Returns undefined for a value of another
 * shape.
 */
export function parseWithUnknownEnums<Value>(value: unknown, schema: z.ZodType<Value>): Value | undefined {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;

  const { issues } = result.error;
  if (!issues.every(isUnknownEnumValue)) return undefined;

  // zod applies defaults only when it succeeds, so a known value replaces each unknown one during the parse.
  const validValue = issues.reduce((copy, { path, values }) => setIn(copy, path.join('.'), values[0]), value);
  const parsedValue = schema.safeParse(validValue).data;
  return (
    parsedValue && issues.reduce<Value>((copy, { path, input }) => setIn(copy, path.join('.'), input), parsedValue)
  );
}

/** Parses each item separately, so that an unreadable one loses only itself. */
export function parseReadableItems<Item>(items: unknown[], schema: z.ZodType<Item>): Item[] {
  return items.flatMap((item) => parseWithUnknownEnums(item, schema) ?? []);
}
