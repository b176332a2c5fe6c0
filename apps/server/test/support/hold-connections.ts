const GENERAL_POOL_SIZE = 10;
const PREPARED_POOL_SIZE = 4;

function startTransactions(database, count) {
  return Array.from({ length: count }, () => database.startTransaction().execute());
}

/** Takes every connection but the payments' own, so that other queries wait until the result is disposed. */
export async function holdGeneralConnections({ dependencies: { database, preparedDatabase } }) {
  const transactions = await Promise.all([
    ...startTransactions(database, GENERAL_POOL_SIZE),
    ...startTransactions(preparedDatabase, PREPARED_POOL_SIZE),
  ]);
  return {
    [Symbol.asyncDispose]: () => Promise.all(transactions.map((transaction) => transaction.rollback().execute())),
  };
}
