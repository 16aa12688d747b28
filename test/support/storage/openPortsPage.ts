import type { BrowserContext, Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import path from 'node:path';
import type {} from './portsPage';

/** Playwright answers for it, so nothing listens there. Storage needs a secure origin such as localhost. */
const ORIGIN = 'http://localhost:5220';

let script: string | undefined;

export async function openPortsPage(context: BrowserContext) {
  script ??= buildSync({
    entryPoints: [path.join(__dirname, 'portsPage.ts')],
    bundle: true,
    write: false,
    define: { global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
  }).outputFiles[0].text;
  const page = await context.newPage();
  await page.route(`${ORIGIN}/**`, route =>
    route.fulfill(
      route.request().url().endsWith('.js')
        ? { contentType: 'text/javascript', body: script }
        : {
            contentType: 'text/html',
            body: '<script src="ports.js"></script>',
          },
    ),
  );
  await page.goto(ORIGIN);
  return page;
}

/** Call it before anything is stored: Chromium remembers how much room it found. */
export async function limitStorage(page: Page, quotaSize: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin: ORIGIN,
    quotaSize,
  });
}

/** Ends the page's process, with no chance to tidy up. */
export async function crash(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  devTools.send('Page.crash').catch(() => {});
  await crashed;
}

/** Stops the page's scripts, and returns a function that lets them run again. */
export async function freeze(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Debugger.enable');
  await devTools.send('Debugger.pause');
  return () => devTools.send('Debugger.disable');
}
