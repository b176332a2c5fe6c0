import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { FailReason } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import { viewingStateSchema } from '@house-hunting/domain/viewings/viewing-schemas';
import { randomUUID } from 'node:crypto';

/** The time at which every test starts: Sat 9 Jan, 9:00 am in Nairobi. */
export const START_TIME = '2027-01-09T06:00:00.000Z';
export const LISTING_ID = '7b0e6c1e-52c4-4f0b-9d57-3a1f6e2d8c41';
export const LISTING_TITLE = 'Sunny one-bedroom';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    phone: '+254712345678',
    displayName: 'Amina Otieno',
    role: 'user',
    language: 'en',
    suspensionReason: null,
    ...overrides,
  };
}

export function createListing(overrides: Partial<Listing> = {}): Listing {
  return {
    id: LISTING_ID,
    title: LISTING_TITLE,
    type: 'apartment',
    bedrooms: 1,
    rentKes: 24_000,
    monthlyChargesKes: null,
    depositKes: null,
    depositNote: '',
    agentFeeKes: null,
    amenities: ['water'],
    description: 'Quiet block near the market.',
    waterDaysPerWeek: null,
    floor: null,
    hasLift: null,
    toilet: null,
    furnishing: null,
    stageWalkMinutes: null,
    availableFrom: null,
    lat: -1.206,
    lng: 36.777,
    areaName: 'Ruaka',
    county: 'Kiambu',
    photoIds: [randomUUID()],
    photoUrls: ['https://api.example.com/photos/1'],
    photoThumbhashes: [],
    bookingFeeKes: 200,
    lockHours: 48,
    status: 'approved',
    version: 1,
    rejectReason: null,
    listerRole: null,
    contactRoles: ['caretaker'],
    shareUrl: `https://api.example.com/homes/${LISTING_ID}`,
    availability: 'bookable',
    hasPendingBooking: false,
    lockedUntil: null,
    vacantUnitCount: 1,
    lockedUnitCount: 0,
    vacancyConfirmedAt: START_TIME,
    verifiedAt: START_TIME,
    createdAt: START_TIME,
    updatedAt: START_TIME,
    isOwner: false,
    viewerBooking: null,
    viewerFeedback: null,
    listerAnswerRate: null,
    listerSince: null,
    ...overrides,
  };
}

/** Their titles are `Home 1`, `Home 2` and so on. */
export function createListings(listingCount: number) {
  return Array.from({ length: listingCount }, (_, index) =>
    createListing({ id: randomUUID(), title: `Home ${index + 1}` }),
  );
}

export function createListingReview(): ListingReview {
  return {
    listing: createListing({ status: 'pending' }),
    submittedAt: START_TIME,
    approvedTerms: null,
    reviewFlags: [],
    queueReason: 'new',
    decisions: [],
    openReports: [],
    lister: { id: 'lister-1', displayName: 'Grace Wanjiru', isSuspended: false, approvedCount: 0, rejectedCount: 0 },
  };
}

export function createUnlockedListing(): UnlockedListing {
  return {
    contacts: [{ name: 'Peter Kamau', role: 'caretaker', phone: '+254722000111' }],
    lat: -1.205712,
    lng: 36.776934,
    arrivalNote: 'Green gate behind the chemist',
  };
}

export function createPendingBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'BK7Q2M9X4T',
    listingId: LISTING_ID,
    listing: createListing(),
    status: 'awaiting_pin',
    feeKes: 200,
    paidAmountKes: null,
    payerPhone: '+254712345678',
    receiptCode: null,
    failReason: null,
    endReason: null,
    createdAt: START_TIME,
    paidAt: null,
    expiresAt: null,
    dispute: null,
    disputes: [],
    refundPayout: null,
    reversedAt: null,
    extraPayments: [],
    paybill: null,
    viewing: null,
    answeredAt: null,
    answerDueAt: null,
    outcome: null,
    remainingViewingChangeCount: 3,
    outcomeDueAt: null,
    ...overrides,
  };
}

/** By default it expires 48 h after `START_TIME`. */
export function createPaidBooking(overrides: Partial<Booking> = {}) {
  return createPendingBooking({
    status: 'paid',
    paidAmountKes: 200,
    receiptCode: 'SBK7XY12AB',
    paidAt: START_TIME,
    expiresAt: '2027-01-11T06:00:00.000Z',
    ...overrides,
  });
}

export function createFailedBooking(failReason: FailReason) {
  return createPendingBooking({ status: 'failed', failReason });
}

export function createDispute(overrides: Partial<Dispute> = {}): Dispute {
  return {
    id: 'dispute-1',
    bookingId: 'BK7Q2M9X4T',
    origin: 'seeker',
    reason: 'already_let',
    note: '',
    status: 'open',
    resolutionNote: '',
    createdAt: START_TIME,
    resolvedAt: null,
    ...overrides,
  };
}

/** An active booking, as its lister sees it. */
export function createReservation(overrides = {}) {
  return {
    ...viewingStateSchema.parse({}),
    bookingId: 'D3SF2GN37C',
    seekerName: 'Achieng',
    seekerPhone: '+254712345678',
    expiresAt: '2027-01-11T06:00:00.000Z',
    ...overrides,
  };
}

export function createOwnListingPage(listings: object[], overrides = {}) {
  return { listings, vacancyDueCount: 0, openDisputes: [], nextCursor: null, ...overrides };
}

export function createNotification(overrides = {}) {
  return {
    id: 7,
    type: 'payment_confirmed',
    listingId: LISTING_ID,
    listingTitle: LISTING_TITLE,
    bookingId: 'HH7K2M9P',
    note: null,
    isRead: false,
    createdAt: START_TIME,
    ...overrides,
  };
}
