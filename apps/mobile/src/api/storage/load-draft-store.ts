import { z } from 'zod';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { KeyValueStorage } from '../../device/device';
import { draftStateSchema, type DraftState, type DraftStore, type ListingDraft } from './listing-drafts';
import { parseJson } from './parse-json';

/**
 * An imported draft is stored in the shard named by the first digit of its UUID. One value would exceed Android's limit
 * of 2 MB, and each keystroke in the form would rewrite every draft.
 */
const SHARD_NAMES = [...'0123456789abcdef'];

const storedListSchema = z.array(z.unknown()).catch([]);
const storedStateSchema = z.looseObject({ drafts: storedListSchema, unreadableDrafts: storedListSchema });

function getShardName({ importedRow, listingId }: ListingDraft): string | undefined {
  return importedRow && SHARD_NAMES.find((name) => listingId.startsWith(name));
}

export async function loadDraftStore(storage: KeyValueStorage, userId: string): Promise<DraftStore> {
  const mainKey = `drafts.v1.${userId}`;
  const getShardKey = (shardName: string): string => `imported-drafts.v1.${userId}.${shardName}`;

  const [mainJson, shardJsons] = await Promise.all([
    storage.getItem(mainKey),
    Promise.all(SHARD_NAMES.map((name) => storage.getItem(getShardKey(name)))),
  ]);
  const storedState = parseJson(mainJson, storedStateSchema) ?? { drafts: [], unreadableDrafts: [] };
  const shardDrafts = shardJsons.flatMap((json) => parseJson(json, storedListSchema) ?? []);
  const store = createStore<DraftState>(() =>
    draftStateSchema.parse({ ...storedState, drafts: [...storedState.drafts, ...shardDrafts] }),
  );

  function groupDrafts(): Map<string | undefined, ListingDraft[]> {
    const draftsByShard = new Map([undefined, ...SHARD_NAMES].map((name) => [name, [] as ListingDraft[]]));
    for (const draft of store.getState().drafts) draftsByShard.get(getShardName(draft))?.push(draft);
    return draftsByShard;
  }

  // An unreadable draft moves between its shard and `unreadableDrafts`, so then the first save writes every shard.
  const hasUnreadableDrafts = [storedState, store.getState()].some((state) => state.unreadableDrafts.length > 0);
  const writtenDraftsByShard = hasUnreadableDrafts ? new Map<string | undefined, ListingDraft[]>() : groupDrafts();

  async function writeShard(shardName: string, drafts: ListingDraft[] = []): Promise<void> {
    if (shallow(writtenDraftsByShard.get(shardName), drafts)) return;
    writtenDraftsByShard.set(shardName, drafts);
    try {
      const key = getShardKey(shardName);
      await (drafts.length > 0 ? storage.setItem(key, JSON.stringify(drafts)) : storage.removeItem(key));
    } catch (error) {
      writtenDraftsByShard.delete(shardName);
      throw error;
    }
  }

  return {
    ...store,
    async saveState(changes) {
      store.setState(changes);
      const draftsByShard = groupDrafts();
      await Promise.all([
        storage.setItem(mainKey, JSON.stringify({ ...store.getState(), drafts: draftsByShard.get(undefined) })),
        ...SHARD_NAMES.map((name) => writeShard(name, draftsByShard.get(name))),
      ]);
    },
    async deleteStoredState() {
      await Promise.all([mainKey, ...SHARD_NAMES.map(getShardKey)].map((key) => storage.removeItem(key)));
    },
  };
}
