import { randomUUID } from 'node:crypto';

/** Inserts one copy of `listing` for each element of `columnOverrides`, and returns the ids. */
export async function insertListingCopies({ database }, listing, columnOverrides) {
  const { publicPoint, publicCell, ...row } = await database
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listing.id)
    .executeTakeFirstOrThrow();
  const copies = columnOverrides.map((overrides) => ({
    ...row,
    id: randomUUID(),
    photos: JSON.stringify(row.photos),
    ...overrides,
  }));
  await database.insertInto('listings').values(copies).execute();
  return copies.map((copy) => copy.id);
}
