import { t } from 'i18next';
import type { validation } from './en/validation.ts';
import type { Language } from './languages.ts';

type MessageKey = keyof typeof validation.messages;
export type FieldKey = keyof typeof validation.fields;

interface MessageParameters {
  field?: FieldKey;
  min?: number | string;
  max?: number | string;
  name?: string;
}

const ENCODED_MESSAGE_PREFIX = 'i18n:';

/** A schema serves every language and zod's messages are strings, so a schema carries its key and parameters as one. */
export function encodeMessage(key: MessageKey, parameters: MessageParameters = {}): string {
  return ENCODED_MESSAGE_PREFIX + JSON.stringify({ key, ...parameters });
}

export function isEncodedMessage(message: string): boolean {
  return message.startsWith(ENCODED_MESSAGE_PREFIX);
}

/** Returns any other `message` unchanged. Without `language`, uses i18next's current one, which only the app sets. */
export function translateMessage(message: string, language?: Language): string {
  if (!isEncodedMessage(message)) return message;

  const {
    key,
    field,
    min = '',
    max = '',
    name = '',
  }: MessageParameters & { key: MessageKey } = JSON.parse(message.slice(ENCODED_MESSAGE_PREFIX.length));
  const fieldLabel = field ? t(`validation.fields.${field}`, { lng: language }) : '';
  return t(`validation.messages.${key}`, { field: fieldLabel, min, max, name, lng: language });
}
