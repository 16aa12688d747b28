import type { BrowserContext } from '@playwright/test';

/**
 * Presses "Skip backup" as soon as the offer of a first backup appears. It runs in the page,
 * because a locator handler would not fire while a test polls the fake sampler.
 */
export function skipBackupOffer(context: BrowserContext) {
  return context.addInitScript(() => {
    new MutationObserver(() =>
      document
        .querySelector<HTMLElement>('[aria-label="Skip backup"]')
        ?.click(),
    ).observe(document, { childList: true, subtree: true });
  });
}
