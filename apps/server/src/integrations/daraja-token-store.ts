import { addSeconds } from 'date-fns/addSeconds';
import type { Clock } from '../clock.ts';
import type { DarajaConfig } from '../config/config.ts';
import { acquireAdvisoryLock, type Database } from '../database/database.ts';
import { fetchDaraja } from './daraja-http.ts';

export interface DarajaTokenStore {
  /** Returns an unexpired access token that differs from `rejectedToken`. */
  getToken(rejectedToken?: string): Promise<string>;
}

const EXPIRY_MARGIN_SECONDS = 60;

/** A new Daraja token invalidates the previous one, so every process shares one token through PostgreSQL. */
export function createDarajaTokenStore(config: DarajaConfig, database: Database, clock: Clock): DarajaTokenStore {
  // Concurrent callers share one refresh, so that a slow token endpoint occupies one pooled connection.
  let runningRefresh: Promise<string> | undefined;

  async function findUsableToken(executor: Database, rejectedToken?: string): Promise<string | undefined> {
    const token = await executor
      .selectFrom('darajaTokens')
      .select('value')
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst();
    return token?.value === rejectedToken ? undefined : token?.value;
  }

  async function requestToken(): Promise<{ value: string; expiresAt: Date }> {
    const credentials = Buffer.from(`${config.consumerKey}:${config.consumerSecret}`).toString('base64');
    const { status, body } = await fetchDaraja(
      config,
      '/oauth/v1/generate?grant_type=client_credentials',
      `Basic ${credentials}`,
    );
    if (!body.access_token || !body.expires_in) throw new Error(`Daraja token request failed: status=${status}`);
    return { value: body.access_token, expiresAt: addSeconds(clock.now(), body.expires_in - EXPIRY_MARGIN_SECONDS) };
  }

  function refreshToken(rejectedToken?: string): Promise<string> {
    return database.transaction().execute(async (transaction) => {
      await acquireAdvisoryLock(transaction, 'daraja-token');
      const tokenOfOtherProcess = await findUsableToken(transaction, rejectedToken);
      if (tokenOfOtherProcess) return tokenOfOtherProcess;

      const token = await requestToken();
      await transaction
        .insertInto('darajaTokens')
        .values(token)
        .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet(token))
        .execute();
      return token.value;
    });
  }

  return {
    async getToken(rejectedToken) {
      const storedToken = await findUsableToken(database, rejectedToken);
      if (storedToken) return storedToken;

      runningRefresh ??= refreshToken(rejectedToken).finally(() => {
        runningRefresh = undefined;
      });
      return runningRefresh;
    },
  };
}
