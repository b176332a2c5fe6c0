const GENERAL_POOL_SIZE = 10;

/** Takes every connection of the general pool, so that its queries wait until the result is disposed. */
export async function holdGeneralConnections({ database }) {
  const transactions = await Promise.all(
    Array.from({ length: GENERAL_POOL_SIZE }, () => database.startTransaction().execute()),
  );
  return {
    [Symbol.asyncDispose]: () => Promise.all(transactions.map((transaction) => transaction.rollback().execute())),
  };
}
