/** In its own module because `import.meta.url` requires a bundler. */
export function startWorker(): Worker {
  return new Worker(new URL('./workerEntry.ts', import.meta.url), {
    type: 'module',
  });
}
