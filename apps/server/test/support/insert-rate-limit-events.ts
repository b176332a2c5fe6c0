export async function insertRateLimitEvents({ database, clock }, count, key) {
  await database
    .insertInto('rateLimitEvents')
    .values(Array(count).fill({ ...key, createdAt: clock.now() }))
    .execute();
}
