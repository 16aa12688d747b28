import type { IDBPDatabase, IDBPTransaction, StoreNames } from 'idb';

export type WriteTransaction<Stores> = IDBPTransaction<
  Stores,
  ArrayLike<StoreNames<Stores>>,
  'readwrite'
>;

/** Runs `work` in one transaction over every store. It is on disk once it resolves, or has no effect. */
export async function runDurably<Stores, Result>(
  connection: IDBPDatabase<Stores>,
  work: (transaction: WriteTransaction<Stores>) => Promise<Result>,
): Promise<Result> {
  const transaction = connection.transaction(
    connection.objectStoreNames,
    'readwrite',
    {
      durability: 'strict',
    },
  );
  const workResult = work(transaction).catch(error => {
    // A failed request aborts the transaction, but a thrown error would let half of it commit.
    if (!transaction.error) {
      transaction.abort();
    }
    throw error;
  });
  const [result] = await Promise.all([workResult, transaction.done]);
  return result;
}
