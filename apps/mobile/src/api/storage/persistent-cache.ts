import { userSchema } from '@house-hunting/domain/accounts/account-schemas';
import { bookingPageSchema, bookingSchema } from '@house-hunting/domain/bookings/booking-schemas';
import { listingSchema } from '@house-hunting/domain/listings/listing-schemas';
import { ownListingPageSchema } from '@house-hunting/domain/listings/own-listing-schemas';
import { unlockedListingSchema } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { notificationPageSchema } from '@house-hunting/domain/notifications/notification-schemas';
import { commuteListSchema } from '@house-hunting/domain/search/commute-schemas';
import { savedListingListSchema, searchAlertListSchema } from '@house-hunting/domain/search/saved-search-schemas';
import { searchPageSchema } from '@house-hunting/domain/search/search-schemas';
import { appSettingsSchema } from '@house-hunting/domain/settings/settings-schemas';
import type { State as CacheEntry } from 'swr';
import { z } from 'zod';
import type { KeyValueStorage } from '../../device/device';
import { ignoreError } from '../ignore-error';
import type { QueryName } from '../query-key';
import { parseWithUnknownEnums } from './lenient-parsing';
import { parseJson } from './parse-json';

const CACHE_FORMAT_VERSION = 1;
const MAX_STORED_CHARACTER_COUNT = 400_000;
const MAX_STORED_PAGE_COUNT = 10;
const WRITE_DELAY_MS = 500;

/** The queries that work offline, by the first element of their key. When space runs out, earlier ones are kept. */
const PERSISTED_QUERY_SCHEMAS = new Map<QueryName, z.ZodType>([
  ['account', userSchema],
  ['settings', appSettingsSchema],
  ['bookings', z.array(bookingPageSchema)],
  ['booking', bookingSchema],
  ['bookedDetails', unlockedListingSchema],
  ['savedListings', savedListingListSchema],
  ['searchAlerts', searchAlertListSchema],
  ['notifications', z.array(notificationPageSchema)],
]);

/** These queries have many keys. They share the remaining space, most recently used first. */
const EVICTABLE_QUERY_SCHEMAS = new Map<QueryName, z.ZodType>([
  ['search', z.array(searchPageSchema.extend({ fetchedAtMs: z.number() }))],
  ['listing', listingSchema],
  ['commutes', commuteListSchema],
  ['ownListings', z.array(ownListingPageSchema)],
]);

const storedLineSchema = z.object({ key: z.string(), data: z.unknown() });
const queryKeySchema = z.array(z.unknown());

function getStorageKey(userId: string): string {
  return `cache.v${CACHE_FORMAT_VERSION}.${userId}`;
}

/** Returns undefined when `cacheKey` is not that of a query in `schemas`. */
function findQuerySchema(schemas: Map<unknown, z.ZodType>, cacheKey: string): z.ZodType | undefined {
  return schemas.get(parseJson(cacheKey, queryKeySchema)?.[0]);
}

/** An SWR cache that stores one JSON line for each entry, so that a corrupt entry loses only itself. */
export class PersistentCache {
  private readonly entries = new Map<string, CacheEntry>();
  private readonly storage: KeyValueStorage;
  private storageKey: string;
  private writeTimer: ReturnType<typeof setTimeout> | undefined;
  private isDeleted = false;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.storageKey = getStorageKey(userId);
  }

  // `keys`, `get`, `set` and `delete` are SWR's Cache interface.

  keys(): IterableIterator<string> {
    return [...this.entries.keys()].values();
  }

  get(key: string): CacheEntry | undefined {
    return this.entries.get(key);
  }

  set(key: string, entry: CacheEntry): void {
    // Reinserting the key keeps the map in order of use.
    this.entries.delete(key);
    this.entries.set(key, entry);
    this.writeTimer ??= setTimeout(() => this.writeEntries(), WRITE_DELAY_MS);
  }

  delete(key: string): void {
    this.entries.delete(key);
  }

  async readEntries(): Promise<void> {
    const text = await this.storage.getItem(this.storageKey).catch(ignoreError);
    for (const line of text?.split('\n').reverse() ?? []) {
      const stored = parseJson(line, storedLineSchema);
      if (!stored) continue;

      const schema =
        findQuerySchema(PERSISTED_QUERY_SCHEMAS, stored.key) ?? findQuerySchema(EVICTABLE_QUERY_SCHEMAS, stored.key);
      const data = schema && parseWithUnknownEnums(stored.data, schema);
      if (data !== undefined) this.entries.set(stored.key, { data });
    }
  }

  async writeEntries(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    if (!this.isDeleted) await this.storage.setItem(this.storageKey, this.serializeEntries()).catch(ignoreError);
  }

  /** Keeps the entries, and stores them as those of `userId` from now on. */
  async changeOwner(userId: string): Promise<void> {
    const previousKey = this.storageKey;
    this.storageKey = getStorageKey(userId);
    await Promise.all([this.storage.removeItem(previousKey).catch(ignoreError), this.writeEntries()]);
  }

  /** Nothing is stored afterwards, even if a request that was in flight completes. */
  async deleteStoredEntries(): Promise<void> {
    this.isDeleted = true;
    await this.storage.removeItem(this.storageKey);
  }

  private serializeEntries(): string {
    const newestEntries = [...this.entries].reverse().filter(([, entry]) => entry.data !== undefined);
    const orderedEntries = [PERSISTED_QUERY_SCHEMAS, EVICTABLE_QUERY_SCHEMAS].flatMap((schemas) =>
      newestEntries.filter(([key]) => findQuerySchema(schemas, key)),
    );

    let text = '';
    for (const [key, { data }] of orderedEntries) {
      const line = `${JSON.stringify({ key, data: Array.isArray(data) ? data.slice(0, MAX_STORED_PAGE_COUNT) : data })}\n`;
      if (text.length + line.length > MAX_STORED_CHARACTER_COUNT) break;
      text += line;
    }
    return text;
  }
}
