/** Hand this to `createWorkerRunner`. It stands alone because only a bundler can load it. */
export function startWorker(): Worker {
  return new Worker(new URL('./workerEntry.ts', import.meta.url), {
    type: 'module',
  });
}
