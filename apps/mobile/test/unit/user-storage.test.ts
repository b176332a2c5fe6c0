import { PersistentCache } from '../../src/api/storage/persistent-cache';
import { DEFAULT_PREFERENCES } from '../../src/api/storage/preferences';
import { loadUserStorage } from '../../src/api/storage/user-storage';
import type { KeyValueStorage } from '../../src/device/device';
import { createFakeDevice } from '../create-fake-device';
import { createListings, createUnlockedListing, createUser } from '../factories';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import storedValues from '../fixtures/storage-v1-values.json';

const CACHE_STORAGE_KEY = 'cache.v1.user-1';
const ACCOUNT_ENTRY = { key: '["account"]', data: createUser() };
const CONTACTS_ENTRY = { key: '["bookedDetails","BK7Q2M9X4T"]', data: createUnlockedListing() };

async function writeCache(entries: { key: string; data: unknown }[]) {
  const { storage } = createFakeDevice();
  const cache = new PersistentCache(storage, 'user-1');
  entries.forEach(({ key, data }) => cache.set(key, { data }));
  await cache.writeEntries();
  return storage;
}

async function readCacheKeys(storage: KeyValueStorage, userId = 'user-1') {
  const { cache } = await loadUserStorage(storage, userId);
  return [...cache.keys()];
}

describe('version 1 storage', () => {
  const loadStorageV1 = () => loadUserStorage(createDeviceWithStorageV1().storage, 'user-1');

  it('keeps its preferences', async () => {
    expect((await loadStorageV1()).preferenceStore.getState()).toMatchObject(storedValues.preferences);
  });

  it('keeps its drafts', async () => {
    expect((await loadStorageV1()).draftStore.getState()).toMatchObject(storedValues.drafts);
  });

  it.each(storedValues.cacheLines)('keeps the cache entry $key', async ({ key, data }) => {
    expect((await loadStorageV1()).cache.get(key)).toMatchObject({ data });
  });
});

it('uses the default preferences when the stored ones are corrupt', async () => {
  const { storage } = createFakeDevice();
  storage.valuesByKey.set('preferences.v1.user-1', '{"isDataSaverOn":tr');

  const { preferenceStore } = await loadUserStorage(storage, 'user-1');

  expect(preferenceStore.getState()).toEqual(DEFAULT_PREFERENCES);
});

describe('PersistentCache', () => {
  it('writes several changes once, after a delay', async () => {
    const { storage } = createFakeDevice();
    const cache = new PersistentCache(storage, 'user-1');

    cache.set(ACCOUNT_ENTRY.key, ACCOUNT_ENTRY);
    cache.set(CONTACTS_ENTRY.key, CONTACTS_ENTRY);
    await jest.runAllTimersAsync();

    expect(storage.setItem).toHaveBeenCalledTimes(1);
    expect(await readCacheKeys(storage)).toEqual([ACCOUNT_ENTRY.key, CONTACTS_ENTRY.key]);
  });

  it("does not read another user's entries", async () => {
    expect(await readCacheKeys(await writeCache([ACCOUNT_ENTRY]), 'user-2')).toEqual([]);
  });

  it('has the format version in its storage key', async () => {
    const storage = await writeCache([ACCOUNT_ENTRY]);

    expect([...storage.valuesByKey.keys()]).toEqual([CACHE_STORAGE_KEY]);
  });

  it('does not store the contacts that an owner or verifier reads', async () => {
    const storage = await writeCache([{ key: '["currentDetails","1",1]', data: createUnlockedListing() }]);

    expect(storage.valuesByKey.get(CACHE_STORAGE_KEY)).toBe('');
  });

  it.each([
    { defect: 'is truncated', line: '{"key":"[\\"settings\\"]","data":{"booki' },
    { defect: 'has another shape', line: '{"key":"[\\"settings\\"]","data":{"fee":200}}' },
    { defect: 'has an unknown key', line: '{"key":"[\\"removedQuery\\"]","data":{}}' },
  ])('drops only the entry that $defect', async ({ line }) => {
    const storage = await writeCache([ACCOUNT_ENTRY]);

    await storage.setItem(CACHE_STORAGE_KEY, `${await storage.getItem(CACHE_STORAGE_KEY)}${line}`);

    expect(await readCacheKeys(storage)).toEqual([ACCOUNT_ENTRY.key]);
  });

  it('stores nothing after its deletion', async () => {
    const { storage } = createFakeDevice();
    const cache = new PersistentCache(storage, 'user-1');
    await cache.deleteStoredEntries();

    cache.set(ACCOUNT_ENTRY.key, ACCOUNT_ENTRY);
    await jest.runAllTimersAsync();

    expect(storage.valuesByKey).toEqual(new Map());
  });

  describe("with a booking's contacts followed by 1,000 listings", () => {
    const listingEntries = createListings(1000).map((data, index) => ({ key: `["listing","${index}"]`, data }));
    const writeOversizedCache = () => writeCache([CONTACTS_ENTRY, ...listingEntries]);

    it('stores at most 400,000 characters', async () => {
      expect((await writeOversizedCache()).valuesByKey.get(CACHE_STORAGE_KEY)?.length).toBeLessThanOrEqual(400_000);
    });

    it('evicts the oldest listings', async () => {
      const keys = await readCacheKeys(await writeOversizedCache());

      expect(keys).toContain('["listing","999"]');
      expect(keys).not.toContain('["listing","0"]');
    });

    it('keeps the contacts', async () => {
      expect(await readCacheKeys(await writeOversizedCache())).toContain(CONTACTS_ENTRY.key);
    });
  });
});
