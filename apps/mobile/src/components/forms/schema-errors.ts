import { encodeMessage, translateMessage } from '@house-hunting/domain/i18n/validation-messages';
import { setIn, type FormikErrors } from 'formik';
import { z } from 'zod';

/** Returns the first message of each invalid field in the current language, nested as Formik expects. */
export function getSchemaErrors<Values>(schema: z.ZodType, values: unknown): FormikErrors<Values> {
  // The `error` option replaces only zod's default messages, which are technical English.
  const issues = schema.safeParse(values, { error: () => encodeMessage('invalid') }).error?.issues ?? [];
  return issues.reduceRight(
    (errors, issue) => setIn(errors, issue.path.join('.'), translateMessage(issue.message)),
    {},
  );
}
