import type { ImportUpdate } from '@house-hunting/domain/imports/import-update-schemas';
import type { ImportEndpoints } from '../../src/api/endpoints/import-endpoints';
import { throwMissingResult, type InMemoryServer } from './in-memory-server';

export function mockImportEndpoints({ mockRequest, mockWrite }: InMemoryServer) {
  return {
    getImportTemplate: mockRequest(() => ({ fileName: 'homes.csv', csv: 'Building,Unit type,Rent' })),
    previewImport: mockWrite(throwMissingResult),
    applyImportUpdates: mockWrite((updates: ImportUpdate[]) => ({
      results: updates.map(({ listingId }) => ({ listingId, outcome: 'applied' as const, isInReview: false })),
    })),
  } satisfies ImportEndpoints;
}
