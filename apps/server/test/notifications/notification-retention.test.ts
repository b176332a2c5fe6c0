import { subDays } from 'date-fns/subDays';
import { expect } from 'vitest';
import { deleteOldNotifications } from '../../src/modules/notifications/notification-retention.ts';
import { createUser, listNotificationTypes } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

function insertNotifications({ database, clock }, user, { count, ageDays }) {
  const notification = { userId: user.id, type: 'suspension_lifted', createdAt: subDays(clock.now(), ageDays) };
  return database.insertInto('notifications').values(Array(count).fill(notification)).execute();
}

it('deletes every notification older than 180 days, in more than one batch', async ({ server }) => {
  const user = await createUser(server);
  await insertNotifications(server, user, { count: 5001, ageDays: 181 });

  await deleteOldNotifications(server.dependencies);

  expect(await listNotificationTypes(server, user)).toEqual([]);
});

it('keeps a notification of 179 days', async ({ server }) => {
  const user = await createUser(server);
  await insertNotifications(server, user, { count: 1, ageDays: 179 });

  await deleteOldNotifications(server.dependencies);

  expect(await listNotificationTypes(server, user)).toEqual(['suspension_lifted']);
});
