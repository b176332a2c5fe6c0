import { test } from 'vitest';
import { runQuery } from '../../dev/database-admin.ts';
import { createTestDatabase } from '../support/test-database.ts';

export const CUSTOMER_CONTENTS = { tableNames: ['customers'], customers: [{ name: 'Amina' }] };

function createCustomerTable({ name }) {
  return runQuery(name, "CREATE TABLE customers AS SELECT 'Amina' AS name");
}

/** Equals `CUSTOMER_CONTENTS` unless the database was migrated or cleared after `createCustomerTable`. */
export async function readContents({ name }) {
  const tables = await runQuery(name, "SELECT tablename FROM pg_tables WHERE schemaname IN ('public', 'pgboss')");
  const customers = await runQuery(name, 'SELECT name FROM customers');
  return { tableNames: tables.rows.map((row) => row.tablename), customers: customers.rows };
}

/** Gives a test an unmarked database to name in DATABASE_URL: `emptyDatabase`, or `customerDatabase` with one row. */
export const it = test
  .extend('emptyDatabase', async ({}, { onCleanup }) => {
    const database = await createTestDatabase();
    onCleanup(database.dropDatabase);
    return database;
  })
  .extend('customerDatabase', async ({ emptyDatabase }) => {
    await createCustomerTable(emptyDatabase);
    return emptyDatabase;
  });
