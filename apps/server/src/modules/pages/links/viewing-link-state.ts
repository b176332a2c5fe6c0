import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ListingPreview } from '@house-hunting/domain/listings/listing-schemas';
import { t } from 'i18next';
import type { BookingRow } from '../../../database/tables.ts';
import type { ViewingRow } from '../../../database/viewing-tables.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { findContactIndex, listListerPhones } from '../../bookings/booking-notifications.ts';
import { getBookingRow } from '../../bookings/booking-repository.ts';
import { hasDeclined } from '../../bookings/declined-contacts.ts';
import { findContactName } from '../../bookings/viewings/viewing-mappers.ts';
import { findViewingRow } from '../../bookings/viewings/viewing-repository.ts';
import { findLinkPhone } from '../../link-tokens/link-token-service.ts';
import { toListingPreview } from '../../listings/listing-mappers.ts';
import { findUser } from '../../users/user-repository.ts';
import type { LinkRequest } from './link-handler.ts';

export interface ViewingLinkState {
  language: Language;
  now: Date;
  booking: BookingRow;
  expiresAt: Date;
  viewing: ViewingRow | undefined;
  listing: ListingPreview;
  /** The number to which the link was sent. */
  phone: string;
  seekerName: string;
  /** Undefined unless the seeker was told that the contacts get it. */
  seekerPhone: string | undefined;
  /** Who gave the current answer, if there is one. Undefined when that was the link's recipient. */
  otherContactName: string | undefined;
}

/** Returns undefined when the recipient is no longer the booking's lister or contact. */
export async function findViewingLinkState(
  { database, config, clock }: Dependencies,
  { link, language }: LinkRequest,
): Promise<ViewingLinkState | undefined> {
  const booking = await getBookingRow(database, link.subjectId);
  const phone = findLinkPhone(config.authSecret, link, await listListerPhones(database, booking));
  if (!phone || hasDeclined(booking, phone) || !booking.listingTerms || !booking.expiresAt) return undefined;

  const viewing = await findViewingRow(database, booking.id);
  const seeker = await findUser(database, booking.seekerId);
  const contactIndex = viewing?.contactIndex ?? null;
  const contactName = findContactName(booking, contactIndex) ?? t('viewingPage.lister', { lng: language });
  return {
    language,
    now: clock.now(),
    booking,
    expiresAt: booking.expiresAt,
    viewing,
    listing: toListingPreview(booking.listingTerms, config.publicUrl),
    phone,
    seekerName: seeker?.displayName.split(' ')[0] || t('viewingPage.unnamedSeeker', { lng: language }),
    seekerPhone: viewing?.isPhoneShared ? seeker?.phone : undefined,
    otherContactName: contactIndex === findContactIndex(booking, phone) ? undefined : contactName,
  };
}
