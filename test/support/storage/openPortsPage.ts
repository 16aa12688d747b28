import type { BrowserContext, Page } from '@playwright/test';
import path from 'node:path';
import { bundleModule, getModulePathname } from '../bundleModule';
import type {} from './portsPage';

/** Playwright answers for it, so nothing listens there. Storage needs a secure origin such as localhost. */
const ORIGIN = 'http://localhost:5220';

const ENTRY_PATHNAME = getModulePathname(path.join(__dirname, 'portsPage.ts'));

const bundlesByPathname = new Map<string, string>();

async function getBundle(pathname: string) {
  const bundle =
    bundlesByPathname.get(pathname) ?? (await bundleModule(pathname));
  bundlesByPathname.set(pathname, bundle);
  return bundle;
}

export async function openPortsPage(context: BrowserContext) {
  const page = await context.newPage();
  await page.route(`${ORIGIN}/**`, async route => {
    const { pathname } = new URL(route.request().url());
    await route.fulfill(
      pathname.endsWith('.ts')
        ? { contentType: 'text/javascript', body: await getBundle(pathname) }
        : {
            contentType: 'text/html',
            body: `<script type="module" src="${ENTRY_PATHNAME}"></script>`,
          },
    );
  });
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
