/**
 * Maps `items` with at most `limit` calls in flight, started in order. After a failure no call
 * starts, and the first error is thrown once the calls in flight have settled.
 */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  limit: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < items.length && errors.length === 0) {
      const index = nextIndex;
      nextIndex += 1;
      try {
        results[index] = await mapItem(items[index]);
      } catch (error) {
        errors.push(error);
      }
    }
  }

  await Promise.all(Array.from({ length: limit }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
  return results;
}
