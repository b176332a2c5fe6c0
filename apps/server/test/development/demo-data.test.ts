import { readFile } from 'node:fs/promises';
import { getVacancyDueCutoff, getVacancyStaleCutoff } from '@house-hunting/domain/listings/vacancy';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_ACCOUNTS } from '../../dev/demo-data/demo-accounts.ts';
import { DEMO_LISTINGS, getDemoListing } from '../../dev/demo-data/demo-listings.ts';
import { refreshDemoVacancies } from '../../dev/demo-data/refresh-demo-vacancies.ts';
import { seedDemoData } from '../../dev/demo-data/seed-demo-data.ts';
import { runTransaction } from '../../src/dependencies.ts';
import { createSession } from '../../src/modules/auth/session-service.ts';
import { isBookable } from '../../src/modules/listings/bookable.ts';
import { findUserByPhone } from '../../src/modules/users/user-repository.ts';
import { previewFile } from '../imports/import-requests.ts';
import { createTestServer } from '../support/create-test-server.ts';
import { callApi } from '../support/factories.ts';
import { createTestClock } from '../support/test-clock.ts';
import { createTestDatabase } from '../support/test-database.ts';

const SEED_TIMEOUT_MS = 240_000;
const { seeker, lister, verifier } = DEMO_ACCOUNTS;

// Seeding is slow, so these tests share one database and leave its demo data unchanged.
let testDatabase;
let server;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  server = await createTestServer(testDatabase.url);
  await seedDemoData(server.dependencies, server.daraja);
}, SEED_TIMEOUT_MS);

afterAll(async () => {
  await server.stopServer();
  await testDatabase.dropDatabase();
});

async function signIn(account) {
  const user = await findUserByPhone(server.database, account.phone);
  return runTransaction(server.dependencies, (context) => createSession(context, user));
}

async function getResource(account, url) {
  return callApi(server, await signIn(account), 'GET', url);
}

async function listRepeatedCovers(query) {
  const { listings } = await getResource(seeker, `/listings?${new URLSearchParams(query)}`);
  const coverNames = listings.map(({ id }) => DEMO_LISTINGS.find((listing) => listing.id === id).photoNames[0]);
  return coverNames.filter((name, index) => coverNames.indexOf(name) !== index);
}

describe('Browse', () => {
  it('has at least 100 homes', async () => {
    const { listingCount } = await getResource(seeker, '/search/count');

    expect(listingCount).toBeGreaterThanOrEqual(100);
  });

  it.for(['title', 'description'])('repeats no %s', (field) => {
    expect(new Set(DEMO_LISTINGS.map((listing) => listing[field])).size).toBe(DEMO_LISTINGS.length);
  });

  it.for(['newest', 'cheapest'])('repeats no cover on the first page sorted by %s', async (sort) => {
    expect(await listRepeatedCovers({ sort })).toEqual([]);
  });

  it('repeats no cover within an area', async () => {
    const areas = new Set(DEMO_LISTINGS.map(({ areaName, county }) => `${areaName}, ${county}`));

    const repeatedCovers = await Promise.all([...areas].map((area) => listRepeatedCovers({ area })));

    expect(repeatedCovers.flat()).toEqual([]);
  });

  it('has homes in Westlands, all above KES 12,000', async () => {
    const { listings } = await getResource(seeker, '/listings?area=Westlands&sort=cheapest');

    expect(listings[0].rentKes).toBeGreaterThan(12_000);
  });

  it('suggests Kangemi for KES 12,000 in Westlands', async () => {
    const { areas } = await getResource(seeker, '/search/nearby-areas?area=Westlands&max=12000');

    expect(areas.map((area) => area.name)).toContain('Kangemi, Nairobi');
  });
});

describe('the seeker', () => {
  it('has an active, a disputed, a refunded and an expired booking', async () => {
    const { bookings } = await getResource(seeker, '/bookings');

    expect(bookings).toMatchObject([
      { status: 'paid', dispute: null, viewing: { status: 'confirmed' } },
      { status: 'paid', dispute: { status: 'open' } },
      { status: 'refunded' },
      { status: 'expired' },
    ]);
  });

  it('has saved listings that are bookable, under review, locked and unavailable', async () => {
    const { savedListings } = await getResource(seeker, '/saved-listings');

    expect(savedListings).toMatchObject([
      ...Array(5).fill({ availability: 'bookable' }),
      { isUnderReview: true },
      { availability: 'locked' },
      { availability: 'unavailable', isUnderReview: false },
    ]);
  });

  it('has notes on saved listings', async () => {
    const { savedListings } = await getResource(seeker, '/saved-listings');

    expect(savedListings.filter(({ note }) => note !== '')).toHaveLength(3);
  });

  it("has a saved listing with viewers' counts and an answer rate", async () => {
    expect(await getResource(seeker, `/listings/${getDemoListing('saved').id}`)).toMatchObject({
      viewerFeedback: { hadWater: { yesCount: 2, answerCount: 3 } },
      listerAnswerRate: { answeredCount: 3, bookingCount: 3 },
    });
  });

  it('has a notification from a search alert', async () => {
    const { notifications } = await getResource(seeker, '/notifications');

    expect(notifications.map((notification) => notification.type)).toContain('search_alert_matched');
  });
});

describe('the lister', () => {
  it('has a listing in each status', async () => {
    const { listings } = await getResource(lister, '/account/listings');

    expect(new Set(listings.map((listing) => listing.status))).toEqual(
      new Set(['approved', 'pending', 'rejected', 'let']),
    );
  });

  it('has a dispute to reply to', async () => {
    const { openDisputes } = await getResource(lister, '/account/listings');

    expect(openDisputes).toMatchObject([{ reason: 'no_answer' }]);
  });

  it('has reservations of a single unit and of one of several', async () => {
    const { listings } = await getResource(lister, '/account/listings');

    expect(listings.filter((listing) => listing.reservations.length > 0)).toMatchObject([
      { vacantUnitCount: 1 },
      { vacantUnitCount: 4, reservations: [{ viewing: { status: 'requested' } }] },
    ]);
  });

  it.for([
    [2, 'due', getVacancyDueCutoff],
    [1, 'stale', getVacancyStaleCutoff],
  ])('has %i of their vacancy confirmations %s', async ([expectedCount, , getCutoff]) => {
    const { listings } = await getResource(lister, '/account/listings?status=approved');

    const cutoff = getCutoff(server.clock.now());
    expect(listings.filter((listing) => new Date(listing.vacancyConfirmedAt) <= cutoff)).toHaveLength(expectedCount);
  });
});

describe('the verifier', () => {
  async function listReviews() {
    const { listings } = await getResource(verifier, '/review/listings');
    return Promise.all(listings.map(({ id }) => getResource(verifier, `/review/listings/${id}`)));
  }

  it('has two disputes, a report and a refund to pay', async () => {
    expect(await getResource(verifier, '/review/counts')).toMatchObject({
      disputeCount: 2,
      listingReportCount: 1,
      refundPayoutCount: 2,
    });
  });

  it('has a sent refund and a taken home in the overview', async () => {
    const { activity } = await getResource(verifier, '/review/overview');

    expect(activity).toMatchObject({ refunds: { count: 1 }, letToSeekerCount: 1 });
  });

  it('has each kind of review flag in the queue', async () => {
    const reviews = await listReviews();

    const flagKinds = reviews.flatMap((review) => review.reviewFlags.map((flag) => flag.kind));
    expect(new Set(flagKinds)).toEqual(new Set(['duplicate_photo', 'low_rent', 'distant_pin', 'contact_history']));
  });

  it('has unflagged listings in the queue', async () => {
    const reviews = await listReviews();

    expect(reviews.filter((review) => review.reviewFlags.length === 0)).toHaveLength(4);
  });

  it('has an edited rent in the queue', async () => {
    const reviews = await listReviews();

    const rentChanges = reviews.map(({ approvedTerms, listing }) => [approvedTerms?.rentKes, listing.rentKes]);
    expect(rentChanges).toContainEqual([105_000, 120_000]);
  });
});

it('sends no text message about the demo history', async () => {
  await server.runQueuedJobs();

  expect(server.inbox.messages).toEqual([]);
});

it('keeps the listings bookable when their vacancies are refreshed after 30 days', async ({ onTestFinished }) => {
  const transaction = await server.database.startTransaction().execute();
  onTestFinished(() => transaction.rollback().execute());
  const clock = createTestClock(server.clock.now());
  clock.advanceTime({ days: 30 });

  await refreshDemoVacancies({ database: transaction, clock });

  const listings = await transaction.selectFrom('listings').select('id').where(isBookable(clock.now())).execute();
  expect(listings.length).toBeGreaterThanOrEqual(100);
});

it('gives the lister new, updated, unchanged, faulty and missing homes for the demo spreadsheet', async () => {
  const file = await readFile(new URL('../../dev/demo-data/vacant-units.csv', import.meta.url));

  const { rows, missingListings } = await previewFile(server, await signIn(lister), file);

  expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(['new', 'updated', 'unchanged', 'faulty']));
  expect(missingListings).toHaveLength(1);
});
