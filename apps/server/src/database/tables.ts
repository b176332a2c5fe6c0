import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { BookingStatus, EndReason, FailReason } from '@house-hunting/domain/bookings/booking-enums';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ListingStatus } from '@house-hunting/domain/listings/listing-enums';
import type { Contact, PrivateDetails } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import type { BookingEvent, MpesaTransactionType } from '@house-hunting/domain/payments/payment-schemas';
import type { ReasonParts } from '@house-hunting/domain/reviews/moderation-reasons';
import type { ListingReportReason } from '@house-hunting/domain/reviews/moderation-schemas';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import type { BookingSettings } from '@house-hunting/domain/settings/settings-schemas';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { ContactTables } from './contact-tables.ts';
import type { StoredPhoto, StoredTerms } from './stored-json.ts';
import type { ViewingTables } from './viewing-tables.ts';

interface UserTable {
  id: Generated<string>;
  /** Empty after erasure. */
  phone: string;
  displayName: Generated<string>;
  role: Generated<User['role']>;
  language: Generated<User['language']>;
  suspensionReason: string | null;
  suspensionReasonParts: ReasonParts | null;
  suspendedAt: Date | null;
  alertSmsSentAt: Date | null;
  createdAt: Date;
  deletedAt: Date | null;
}

interface SignInCodeTable {
  phoneHmac: string;
  codeHmac: string;
  expiresAt: Date;
  failedAttemptCount: Generated<number>;
  lockedUntil: Date | null;
}

interface PhotoTable extends StoredPhoto {
  ownerId: string;
  perceptualHash: string;
  hashBands: number[];
  /** The total of its files. Null for an upload of release 1.0.0, which does not count towards the quota. */
  byteCount: number | null;
  createdAt: Date;
  /** When to delete the photo, unless a listing or booking refers to it then. */
  cleanupAt: Date | null;
}

interface ListingTable extends Omit<StoredTerms, 'photos' | 'lat' | 'lng'> {
  id: string;
  ownerId: string;
  /** A deleted listing keeps its row, because bookings refer to it. */
  status: ListingStatus | 'deleted';
  photos: JSONColumnType<StoredPhoto[]>;
  publicLat: number;
  publicLng: number;
  exactLat: number;
  exactLng: number;
  /** `normalizeAreaName(areaName)` */
  areaKey: string;
  arrivalNote: string;
  /** Identifies the spreadsheet row that the listing came from. Unique for its owner, and null once deleted. */
  importKey: string | null;
  vacantUnitCount: number;
  /** Set while every unit is locked: the earliest expiry among the active bookings. */
  lockedUntil: Date | null;
  lockedBy: string | null;
  version: number;
  approvedVersion: number | null;
  approvedTerms: StoredTerms | null;
  approvedDetails: PrivateDetails | null;
  rejectReason: string | null;
  rejectReasonParts: ReasonParts | null;
  reviewFlagCount: Generated<number>;
  submittedAt: Date;
  /** See `calculateQueueTime`. */
  queueTime: Date;
  /** The time of the first approval, which orders "Newest first". */
  publishedAt: Date | null;
  /** When an edit took the listing out of Browse. Set only while that edit awaits review. */
  pausedAt: Date | null;
  verifiedAt: Date | null;
  vacancyConfirmedAt: Date;
  vacancyRemindedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

interface ModerationDecisionTable {
  id: Generated<number>;
  verifierId: string;
  listerId: string;
  listingId: string | null;
  action: 'approve' | 'reject' | 'take_down' | 'suspend' | 'lift_suspension';
  reason: string | null;
  reasonParts: ReasonParts | null;
  createdAt: Date;
}

interface ListingReportTable {
  id: Generated<string>;
  listingId: string;
  reporterId: string;
  reason: ListingReportReason;
  /** See `calculateQueueTime`. */
  queueTime: Date;
  note: string;
  createdAt: Date;
  resolvedAt: Date | null;
  resolvedBy: string | null;
}

interface BookingTable {
  id: string;
  listingId: string;
  listingVersion: number;
  listingTerms: StoredTerms | null;
  privateDetails: PrivateDetails | null;
  /** Those of `privateDetails.contacts` who have since declined to be listed. */
  declinedContactIndexes: Generated<number[]>;
  /** From 1 to the listing's `vacantUnitCount` while the booking is `paid`. */
  unitNumber: number | null;
  seekerId: string | null;
  /** The deleted seeker, while the booking is part of a former account's history. */
  formerSeekerId: string | null;
  status: BookingStatus;
  feeKes: number;
  lockHours: number;
  payerPhone: string | null;
  isOwnPhone: boolean;
  callbackTokenHash: string;
  checkoutRequestId: string | null;
  /** Not null while the payment's outcome is unknown. */
  nextQueryAt: Date | null;
  /** With `paidAmountKes`, a copy from the booking's `booking_fee` row in `mpesaTransactions`. */
  receiptCode: string | null;
  paidAmountKes: number | null;
  failReason: FailReason | null;
  endReason: EndReason | null;
  paidAt: Date | null;
  expiresAt: Date | null;
  expiryWarnedAt: Date | null;
  createdAt: Date;
}

interface PaymentRegistrationTable {
  shortcode: string;
  /** The last path segment of the URLs that are registered with Daraja. */
  urlSecret: string;
  /** Null until both C2B confirmations and Pull Transactions are registered. */
  registeredAt: Date | null;
  /** The end of the last period that Pull Transactions returned completely. */
  pulledUntil: Date | null;
}

interface DisputeTable extends Pick<Dispute, 'bookingId' | 'origin' | 'reason'> {
  id: Generated<string>;
  note: Generated<string>;
  status: Generated<Dispute['status']>;
  resolutionNote: Generated<string>;
  resolvedBy: string | null;
  resolvedAt: Date | null;
  createdAt: Date;
}

/** One row for each movement of money on the Paybill. */
interface MpesaTransactionTable {
  id: Generated<string>;
  /** Null for a fee that only an STK query confirmed. */
  receiptCode: string | null;
  type: MpesaTransactionType;
  bookingId: string | null;
  /** Negative for money that left the Paybill. */
  amountKes: number;
  /** M-Pesa's time. For a refund, the time at which a verifier recorded it. */
  occurredAt: Date;
  /** As the payer typed it. Only stored when it names no booking. */
  accountNumber: string | null;
  /** Not a foreign key, because a reversal can be reported before the transaction that it reverses. */
  reversedReceiptCode: string | null;
  refundedTransactionId: string | null;
  /** The verifier who assigned an unmatched payment, or recorded with `note` that it is not a booking fee. */
  decidedBy: string | null;
  note: string | null;
}

interface RefundPayoutTable {
  id: Generated<string>;
  /** Null for an unmatched payment. */
  bookingId: string | null;
  /** Set when the payout returns an extra or unmatched payment and not a booking's own fee. */
  extraReceiptCode: string | null;
  amountKes: number;
  payoutCode: string | null;
  paidAt: Date | null;
  recordedBy: string | null;
  /** The verifier who is sending the refund. */
  claimedBy: string | null;
  claimedAt: Date | null;
  createdAt: Date;
}

interface NotificationTable extends Pick<Notification, 'type' | 'listingId' | 'bookingId' | 'note'> {
  id: Generated<number>;
  userId: string;
  noteParts: ReasonParts | null;
  isRead: Generated<boolean>;
  createdAt: Date;
}

/** Each estate or town has one element in `areaCircles`, `areaCounties` and `areaKeys`, at the same index. */
export interface AreaCriteria {
  counties: string[];
  areaCircles: string[];
  areaCounties: string[];
  areaKeys: string[];
  areaPatterns: string[];
}

export type LinkPurpose = 'viewing' | 'contact' | 'vacancy';

/** The link of one SMS. It lets its recipient answer without an account. */
interface LinkTokenTable {
  tokenHash: string;
  purpose: LinkPurpose;
  /** The id of what the link acts on. Its kind depends on `purpose`. */
  subjectId: string;
  /** The link is erased with this account. */
  listerId: string;
  phoneHmac: string;
  /** That of the SMS. */
  language: Language;
  expiresAt: Date;
}

/** `SearchFilters` with the areas resolved through the gazetteer. Each criterion is a column of `search_alerts`. */
export interface SearchCriteria extends AreaCriteria {
  minRentKes?: number;
  maxRentKes?: number;
  bedrooms?: number;
  minBedrooms?: number;
  bedroomCounts?: number[];
  amenities?: string[];
  minWaterDaysPerWeek?: number;
  toilet?: string;
  furnishings?: string[];
}

export interface Tables extends ContactTables, ViewingTables {
  settings: BookingSettings;
  users: UserTable;
  suspendedPhones: { phoneHmac: string };
  /** Accounts deleted within the last year. `successorId` is the newest account with the same number. */
  formerAccounts: { userId: string; phoneHmac: string; successorId: string | null };
  linkTokens: LinkTokenTable;
  signInCodes: SignInCodeTable;
  sessions: { tokenHash: string; userId: string; lastUsedAt: Date };
  rateLimitEvents: { id: Generated<number>; action: string; subject: string; createdAt: Date };
  deletionRequests: { id: Generated<string>; userId: string; requestedAt: Date; completedAt: Date | null };
  photos: PhotoTable;
  listings: ListingTable;
  contacts: Contact & { id: Generated<string>; listingId: string; position: number };
  contactIncidents: {
    id: Generated<number>;
    phoneHmac: string;
    listingId: string;
    kind: 'upheld_dispute' | 'takedown';
  };
  listingEvents: { id: Generated<number>; listingId: string; type: string; createdAt: Date };
  moderationDecisions: ModerationDecisionTable;
  listingReports: ListingReportTable;
  darajaTokens: { isSingleton: Generated<boolean>; value: string; expiresAt: Date };
  paymentRegistrations: PaymentRegistrationTable;
  bookings: BookingTable;
  bookingEvents: Omit<BookingEvent, 'createdAt'> & { id: Generated<number>; bookingId: string; createdAt: Date };
  mpesaTransactions: MpesaTransactionTable;
  disputes: DisputeTable;
  disputeReplies: { disputeId: string; text: string; repliedAt: Date };
  refundPayouts: RefundPayoutTable;
  notifications: NotificationTable;
  savedListings: { userId: string; listingId: string; note: string; createdAt: Date };
  blockedUsers: { userId: string; blockedUserId: string };
  searchAlerts: SearchCriteria & { id: Generated<string>; userId: string; filters: SearchFilters; expiresAt: Date };
}

export type ListingRow = Selectable<ListingTable>;
export type BookingRow = Selectable<BookingTable>;
export type DisputeRow = Selectable<DisputeTable>;
export type MpesaTransactionRow = Selectable<MpesaTransactionTable>;
export type RefundPayoutRow = Selectable<RefundPayoutTable>;
export type LinkTokenRow = Selectable<LinkTokenTable>;
