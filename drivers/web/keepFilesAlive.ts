const ACCESS_INTERVAL_MS = 4 * 60_000;

async function readRootEntry(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.keys().next();
}

/** In a private window, Chromium drops all origin-private files after about ten minutes without an access. */
export function keepFilesAlive(): void {
  setInterval(() => readRootEntry().catch(() => {}), ACCESS_INTERVAL_MS);
}
