import { sql } from 'kysely';

/** The names of the tables, pg-boss's included, that have `text` in any column of any row. */
export async function listTablesContaining({ database }, text) {
  const { rows } = await sql`
    SELECT tablename FROM pg_tables
    WHERE schemaname IN ('public', 'pgboss') AND strpos(
      table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, false, '')::text, ${text}
    ) > 0
    ORDER BY tablename
  `.execute(database);
  return rows.map((row) => row.tablename);
}

export function listTablesWithPhone(server, { phone }) {
  return listTablesContaining(server, phone.slice(-9));
}
