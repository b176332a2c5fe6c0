import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { createTestServer } from '../support/create-test-server.ts';
import { it } from '../support/server-test.ts';
import { runScenario, scenarioArbitrary, STEPS_PER_SCENARIO } from './run-scenario.ts';

const STEP_COUNT = Number(process.env.SIMULATION_STEP_COUNT ?? 1000);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_STEP_MS = 600;

/** One label for each booking, debit, dispute, settlement, viewing event and refused step of a finished scenario. */
async function listOutcomes({ server: { database, daraja, clock }, bookings, refusedStepCount, outageCount }) {
  const events = await database
    .selectFrom('bookingEvents')
    .select(['type', 'detail'])
    .where('type', 'in', ['payment_received', 'dispute_opened'])
    .execute();
  const transactions = await database.selectFrom('mpesaTransactions').select('type').execute();
  const viewingEvents = await database.selectFrom('viewingEvents').select('type').execute();
  return [
    ...viewingEvents.map(({ type }) => `viewing: ${type}`),
    ...transactions.map(({ type }) => `transaction: ${type}`),
    ...Array(outageCount).fill('database outage'),
    ...bookings.map((booking) => `booking: ${getBookingStatus(booking, clock.now())}`),
    ...events.map(({ type, detail }) => `${type}: ${detail}`),
    ...daraja.listDebits().map(() => 'debit'),
    ...Array(refusedStepCount).fill('refused step'),
  ];
}

function formatOutcomeCounts(outcomes) {
  const groups = Map.groupBy(outcomes.toSorted(), (outcome) => outcome);
  return [...groups].map(([outcome, { length }]) => `${outcome}: ${length}`).join('\n');
}

it(
  `keeps every invariant through ${STEP_COUNT} random steps with seed ${SEED}`,
  { timeout: STEP_COUNT * TIMEOUT_PER_STEP_MS },
  async ({ testDatabase }) => {
    const outcomes = [];
    const property = fc.property(scenarioArbitrary, async (scenario) => {
      await testDatabase.clearDatabase();
      const server = await createTestServer(testDatabase.url);
      try {
        outcomes.push(...(await listOutcomes(await runScenario(server, scenario))));
      } finally {
        await server.stopServer();
      }
    });

    // Shrinking would repeat a scenario hundreds of times. The error names the first step that failed.
    await fc.assert(property, {
      seed: SEED,
      numRuns: Math.ceil(STEP_COUNT / STEPS_PER_SCENARIO),
      endOnFailure: true,
      plugins: [fc.unbiased()],
    });

    console.info(formatOutcomeCounts(outcomes));
    expect(outcomes).toEqual(
      expect.arrayContaining(
        ['paid', 'failed', 'expired', 'disputed', 'refunded'].map((status) => `booking: ${status}`),
      ),
    );
  },
);
