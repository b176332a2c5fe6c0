import { expect } from 'vitest';
import { followUpViewings } from '../../src/modules/bookings/viewings/viewing-follow-up-service.ts';
import { createDispute, listNotificationTypes } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { createViewingBooking } from '../support/viewing-factories.ts';

it('offers a dispute to the seeker of an unanswered booking', async ({ server }) => {
  const { seeker } = await createViewingBooking(server);
  server.clock.advanceTime({ hours: 5 });

  await followUpViewings(server.dependencies);

  expect(await listNotificationTypes(server, seeker)).toContain('viewing_unanswered');
});

it('does not offer a dispute to a seeker who has opened one', async ({ server }) => {
  const booking = await createViewingBooking(server);
  await createDispute(server, booking);
  server.clock.advanceTime({ hours: 5 });

  await followUpViewings(server.dependencies);

  expect(await listNotificationTypes(server, booking.seeker)).not.toContain('viewing_unanswered');
});
