import type { Language } from '@house-hunting/domain/i18n/languages';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import { formatViewingSlot } from '@house-hunting/domain/viewings/viewing-slots';
import { t } from 'i18next';
import type { viewingSms } from '../../i18n/en/viewing-sms.ts';
import { toSmsFragment, type BookingSmsFields } from './sms-texts.ts';

export type ViewingSmsName = Exclude<keyof typeof viewingSms, 'unnamedSeeker' | 'lister'>;

export interface ViewingSmsFields extends BookingSmsFields {
  slot: ViewingSlot | null;
  seekerName: string;
  /** Undefined unless the seeker was told that the contacts get it. */
  seekerPhone: string | undefined;
  /** Who gave the current answer. Null for a lister who is not one of the contacts. */
  contactName: string | null;
  url?: string;
}

const ONE_SEGMENT_LENGTH = 160;
// Each segment of a concatenated SMS loses 7 characters to its header.
const TWO_SEGMENT_LENGTH = 306;
const MAX_TITLE_LENGTH = 40;
const MIN_TITLE_LENGTH = 10;

/** A text with a link fits two segments, and any other fits one. The title is shortened to make room. */
export function formatViewingSms(textName: ViewingSmsName, fields: ViewingSmsFields, lng: Language): string {
  const { bookingId, listingTitle, expiresAt, slot, seekerName, seekerPhone, contactName, url = '' } = fields;
  const name = toSmsFragment(seekerName, 24) || t('viewingSms.unnamedSeeker', { lng });
  const values = {
    name,
    // Without spaces, so that a basic phone offers to call it.
    seeker: seekerPhone ? `${name} (${seekerPhone.replace('+254', '0')})` : name,
    contact: toSmsFragment(contactName?.split(' ')[0] ?? '', 12) || t('viewingSms.lister', { lng }),
    // An SMS can be read on a later day, so it never says "today".
    slot: slot ? formatViewingSlot(slot, undefined, lng) : '',
    dateTime: formatDateTime(expiresAt, lng),
    bookingId,
    url,
    lng,
  };
  const formatText = (title: string): string => t(`viewingSms.${textName}`, { ...values, title });

  const freeLength = (url ? TWO_SEGMENT_LENGTH : ONE_SEGMENT_LENGTH) - formatText('').length;
  return formatText(toSmsFragment(listingTitle, Math.max(MIN_TITLE_LENGTH, Math.min(MAX_TITLE_LENGTH, freeLength))));
}
