import { Migrator } from 'kysely/migration';
import type { Database } from './database.ts';
import * as accounts from './migrations/001-accounts.ts';
import * as listings from './migrations/002-listings.ts';
import * as bookings from './migrations/003-bookings.ts';
import * as notificationsAndSavedSearches from './migrations/004-notifications-and-saved-searches.ts';
import * as listingEvents from './migrations/005-listing-events.ts';
import * as reasonCodes from './migrations/006-reason-codes.ts';
import * as paymentRegistrations from './migrations/007-payment-registrations.ts';
import * as mpesaTransactions from './migrations/008-mpesa-transactions.ts';
import * as queueTimesAndFormerAccounts from './migrations/009-queue-times-and-former-accounts.ts';
import * as photoByteCounts from './migrations/010-photo-byte-counts.ts';
import * as repeatedAlertsAndReports from './migrations/011-repeated-alerts-and-reports.ts';
import * as languages from './migrations/012-languages.ts';
import * as viewings from './migrations/013-viewings.ts';
import * as searchFilterLists from './migrations/014-search-filter-lists.ts';
import * as linkTokens from './migrations/015-link-tokens.ts';
import * as savedNotes from './migrations/016-saved-notes.ts';
import * as disputeReplies from './migrations/017-dispute-replies.ts';
import * as contactConfirmations from './migrations/018-contact-confirmations.ts';
import * as listingPinIndex from './migrations/019-listing-pin-index.ts';
import * as furnishingAndAgentFee from './migrations/020-furnishing-and-agent-fee.ts';
import * as importKeys from './migrations/021-import-keys.ts';
import * as listingCells from './migrations/022-listing-cells.ts';
import * as dropRefundPayoutsCreated from './migrations/023-drop-refund-payouts-created.ts';
import * as countyInPointIndex from './migrations/024-county-in-point-index.ts';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-listings': listings,
  '003-bookings': bookings,
  '004-notifications-and-saved-searches': notificationsAndSavedSearches,
  '005-listing-events': listingEvents,
  '006-reason-codes': reasonCodes,
  '007-payment-registrations': paymentRegistrations,
  '008-mpesa-transactions': mpesaTransactions,
  '009-queue-times-and-former-accounts': queueTimesAndFormerAccounts,
  '010-photo-byte-counts': photoByteCounts,
  '011-repeated-alerts-and-reports': repeatedAlertsAndReports,
  '012-languages': languages,
  '013-viewings': viewings,
  '014-search-filter-lists': searchFilterLists,
  '015-link-tokens': linkTokens,
  '016-saved-notes': savedNotes,
  '017-dispute-replies': disputeReplies,
  '018-contact-confirmations': contactConfirmations,
  '019-listing-pin-index': listingPinIndex,
  '020-furnishing-and-agent-fee': furnishingAndAgentFee,
  '021-import-keys': importKeys,
  '022-listing-cells': listingCells,
  '023-drop-refund-payouts-created': dropRefundPayoutsCreated,
  '024-county-in-point-index': countyInPointIndex,
};

/** Kysely holds an advisory lock while it migrates, so several processes can call this at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
