import type { ImportOptions } from '@house-hunting/domain/imports/import-option-schemas';
import type { ImportPreview, ImportTemplate } from '@house-hunting/domain/imports/import-preview-schemas';
import type { ImportUpdate, ImportUpdateResult } from '@house-hunting/domain/imports/import-update-schemas';
import type { HttpClient } from '../http-client';

export interface ImportEndpoints {
  getImportTemplate(): Promise<ImportTemplate>;
  previewImport(fileBytes: ArrayBuffer, options: ImportOptions): Promise<ImportPreview>;
  applyImportUpdates(updates: ImportUpdate[]): Promise<{ results: ImportUpdateResult[] }>;
}

export function createImportEndpoints({ sendRequest }: HttpClient): ImportEndpoints {
  return {
    getImportTemplate: () => sendRequest('GET', '/imports/template'),
    previewImport: (bytes, options) =>
      sendRequest('POST', '/imports/preview', {
        params: { options: JSON.stringify(options) },
        upload: { bytes, contentType: 'application/octet-stream' },
      }),
    applyImportUpdates: (updates) => sendRequest('POST', '/imports/updates', { data: { updates } }),
  };
}
