import { setIn, type FormikErrors } from 'formik';
import { z } from 'zod';

/** Returns the first message of each invalid field, nested as Formik expects. */
export function getSchemaErrors<Values>(schema: z.ZodType, values: unknown): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.reduceRight((errors, issue) => setIn(errors, issue.path.join('.'), issue.message), {});
}
