import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { Suspension } from '@house-hunting/domain/reviews/moderation-schemas';
import type { Database } from '../../database/database.ts';
import { pageByTime, toRowPage, type RowPage } from '../../database/paging.ts';

type SuspensionRow = Omit<Suspension, 'suspendedAt'> & { suspendedAt: Date };

export async function listSuspensionRows(database: Database, pageQuery: PageQuery): Promise<RowPage<SuspensionRow>> {
  const query = database
    .selectFrom('users')
    .select([
      'id as userId',
      'displayName',
      'phone',
      'suspensionReason as reason',
      'suspensionReasonParts as reasonParts',
      'suspendedAt',
    ])
    .where('suspendedAt', 'is not', null)
    .where('deletedAt', 'is', null)
    .$narrowType<{ reason: string; suspendedAt: Date }>();
  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'suspendedAt',
    idColumn: 'id',
    direction: 'desc',
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.suspendedAt.getTime(), row.userId]);
}
