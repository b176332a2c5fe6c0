import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import type { DisputeRow } from '../../../database/tables.ts';

export function toDispute({ resolvedBy, createdAt, resolvedAt, ...fields }: DisputeRow): Dispute {
  return { ...fields, createdAt: createdAt.toISOString(), resolvedAt: resolvedAt?.toISOString() ?? null };
}
