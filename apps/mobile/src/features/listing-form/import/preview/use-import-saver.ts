import { MAX_IMPORT_BATCH_SIZE } from '@house-hunting/domain/imports/import-limits';
import type { ImportUpdate, ImportUpdateResult } from '@house-hunting/domain/imports/import-update-schemas';
import { useState } from 'react';
import { useApiClient } from '../../../../api/api-context';
import { deleteDrafts, saveDrafts } from '../../../../api/storage/listing-drafts';
import { useAction, type Action } from '../../../../api/use-action';
import { useReloadQueries } from '../../../../api/use-api-query';
import { useSignedInState } from '../../../../api/viewer-context';
import { useBatch } from '../../../../components/actions/use-batch';
import { useDevice } from '../../../../device/device-context';
import type { ImportPlan } from '../import-plan';

interface ImportSaver {
  /** After a failure, it sends only the updates without a result. */
  saveAction: Action;
  hasStarted: boolean;
  isSaved: boolean;
  /** For the request rate limit to reset. */
  isWaiting: boolean;
  results: ImportUpdateResult[];
}

function splitIntoBatches(updates: ImportUpdate[]): ImportUpdate[][] {
  return Array.from({ length: Math.ceil(updates.length / MAX_IMPORT_BATCH_SIZE) }, (_, index) =>
    updates.slice(index * MAX_IMPORT_BATCH_SIZE, (index + 1) * MAX_IMPORT_BATCH_SIZE),
  );
}

export function useImportSaver({ rows, obsoleteDrafts }: ImportPlan): ImportSaver {
  const apiClient = useApiClient();
  const device = useDevice();
  const reloadQueries = useReloadQueries();
  const { draftStore } = useSignedInState().storage;
  const { progress, runBatch } = useBatch<ImportUpdate[]>();
  const [results, setResults] = useState<ImportUpdateResult[]>([]);
  const [status, setStatus] = useState<'unsaved' | 'started' | 'saved'>('unsaved');

  async function sendUpdates(updates: ImportUpdate[]): Promise<void> {
    const response = await apiClient.applyImportUpdates(updates);
    setResults((current) => [...current, ...response.results]);
  }

  const saveAction = useAction(async () => {
    setStatus('started');
    await saveDrafts(
      draftStore,
      rows.flatMap(({ draft }) => draft ?? []),
    );
    await deleteDrafts(
      draftStore,
      device.photos,
      obsoleteDrafts.map(({ listingId }) => listingId),
    );

    const answeredIds = new Set(results.map(({ listingId }) => listingId));
    const updates = rows.flatMap(({ row }) => row.update ?? []).filter(({ listingId }) => !answeredIds.has(listingId));
    const outcome = await runBatch(splitIntoBatches(updates), sendUpdates);
    void reloadQueries('ownListings');

    const error = outcome?.error ?? outcome?.failures[0]?.error;
    if (error) throw error;
    device.triggerHaptic('success');
    setStatus('saved');
  });

  return {
    saveAction,
    hasStarted: status !== 'unsaved',
    isSaved: status === 'saved',
    isWaiting: progress?.status === 'waiting',
    results,
  };
}
