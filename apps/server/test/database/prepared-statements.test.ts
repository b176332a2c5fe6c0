import { range } from 'd3-array';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createPreparedDatabase } from '../../src/database/database.ts';
import { MAX_STATEMENTS_PER_CONNECTION } from '../../src/database/prepared-statements.ts';
import { createLogger } from '../../src/logger.ts';
import { it as serverTest } from '../support/server-test.ts';

const it = serverTest.extend('database', async ({ testDatabase }, { onCleanup }) => {
  const limits = { maxConnectionCount: 1, connectionTimeoutMs: 10_000 };
  const database = createPreparedDatabase(testDatabase.url, createLogger('silent'), limits);
  onCleanup(() => database.destroy());
  return database;
});

async function listPreparedStatements(database) {
  return (await sql`SELECT statement, generic_plans FROM pg_prepared_statements`.execute(database)).rows;
}

it('uses one plan for a statement with different values', async ({ database }) => {
  for (const value of ['first', 'second']) await sql`SELECT ${value}::text`.execute(database);

  expect(await listPreparedStatements(database)).toContainEqual({ statement: 'SELECT $1::text', genericPlans: 2 });
});

it('executes the statements beyond the limit without keeping them', async ({ database }) => {
  const indexes = range(MAX_STATEMENTS_PER_CONNECTION + 1);
  const results = await Promise.all(indexes.map((index) => sql`SELECT ${sql.lit(index)} AS index`.execute(database)));

  expect(results.map(({ rows }) => rows[0].index)).toEqual(indexes);
  expect(await listPreparedStatements(database)).toHaveLength(MAX_STATEMENTS_PER_CONNECTION);
});

it('prepares a statement again after its first attempt failed', async ({ database }) => {
  const query = sql`SELECT * FROM later_table`;
  await expect(query.execute(database)).rejects.toThrow('does not exist');

  await sql`CREATE TEMPORARY TABLE later_table AS SELECT 1 AS id`.execute(database);

  expect((await query.execute(database)).rows).toEqual([{ id: 1 }]);
});
