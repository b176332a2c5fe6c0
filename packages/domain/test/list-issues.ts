import { translateMessage } from '../src/i18n/validation-messages.ts';

/** The issues of a failed parse, with their messages in `language`. */
export function listIssues({ error }, language?) {
  return error.issues.map((issue) => ({ ...issue, message: translateMessage(issue.message, language) }));
}
