import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ViteDevServer } from 'vite';
import { readPak } from '../../dev/sampler/backup/pak';
import {
  expectNoAxeViolations,
  pressButton,
  waitUntilConnected,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';

let server: ViteDevServer;

test.beforeAll(async () => {
  const { createServer } = await import('vite');
  server = await createServer({
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'warn',
    server: { host: '127.0.0.1', port: 0 },
  });
  await server.listen();
});

test.afterAll(() => server.close());

/** Records the highest sample that the page schedules, in `window.audioPeak`. */
function installPeakMeter() {
  const { start } = AudioBufferSourceNode.prototype;
  window.audioPeak = 0;
  AudioBufferSourceNode.prototype.start = function (...args) {
    window.audioPeak = Math.max(
      window.audioPeak,
      ...this.buffer.getChannelData(0),
    );
    start.apply(this, args);
  };
}

async function downloadFakeContents(page: Page) {
  await pressButton(page, 'Dev panel');
  await page.getByRole('tab', { name: 'Contents' }).click();
  const download = page.waitForEvent('download');
  await pressButton(page, /^Save as a \.pak/);
  const contents = readPak(readFileSync(await (await download).path()));
  await pressButton(page, 'Close');
  return contents;
}

test('the dev entry commits an edit, plays it and keeps it over a reload', async ({
  page,
}) => {
  test.slow();
  await page.addInitScript(installPeakMeter);
  await page.goto(server.resolvedUrls.local[0]);
  await pressButton(page, 'Connect');
  await waitUntilConnected(page);
  await expectNoAxeViolations(page);
  const original = await downloadFakeContents(page);

  await pressButton(page, /^Project 1, .* BPM/);
  await pressButton(page, /^Scene 1\b/);
  await page
    .getByLabel(/^Step 2\b/)
    .last()
    .click();
  await pressButton(page, 'Commit');
  await pressButton(page, 'Skip backup');
  await expect(page.getByText('Committed to Project 1')).toBeVisible();
  const committed = await downloadFakeContents(page);
  expect(Buffer.compare(committed.projects[1], original.projects[1])).not.toBe(
    0,
  );

  await page.reload();
  await waitUntilConnected(page);
  const reloaded = await downloadFakeContents(page);
  expect(Buffer.compare(reloaded.projects[1], committed.projects[1])).toBe(0);

  await pressButton(page, 'Play on the unit');
  await expect
    .poll(() => page.evaluate('window.audioPeak'))
    .toBeGreaterThan(0.05);
});
