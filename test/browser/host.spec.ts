import { expect, test, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import path from 'node:path';

const BODY = `
  <body style="margin: 0">
  <div id="view" style="margin: 50px; height: 100px"></div>
  <input><button onclick="heard.push('pressed')">Button</button>`;

const heard = (page: Page) => page.evaluate('heard.splice(0)');

test.skip(({ isMobile }) => isMobile, 'These need a keyboard and a mouse.');

test.beforeEach(async ({ page }) => {
  const [driver] = buildSync({
    entryPoints: [path.join(__dirname, '../../drivers/web/host.ts')],
    bundle: true,
    write: false,
    globalName: 'driver',
  }).outputFiles;
  await page.setContent(BODY);
  await page.addScriptTag({
    content: `${driver.text}
      const heard = [];
      const host = driver.createWebHost();
      host.onKey(({ key }) => key !== 'Tab' && heard.push(key) > 0);`,
  });
});

test('the newest listener gets a key, unless a field or a dialog has it', async ({
  page,
}) => {
  await page.evaluate(`void host.onKey(({ key }) => key === 'a')`);
  await page.keyboard.type('ab');
  await page.getByRole('textbox').press('c');
  await page.getByRole('textbox').blur();
  await page.evaluate(`view.ariaModal = 'true'`);
  await page.keyboard.press('d');
  expect(await heard(page)).toEqual(['b']);
});

test('Space presses a button reached by keyboard, but is a shortcut after a click', async ({
  page,
}) => {
  await page.getByRole('button').click();
  await page.keyboard.press('Space');
  expect(await heard(page)).toEqual(['pressed', ' ']);

  await page.getByRole('textbox').click();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  expect(await heard(page)).toEqual(['pressed']);
});

test('the wheel is reported within its view, with the keys held', async ({
  page,
}) => {
  await page.evaluate('void host.onWheel(view, turn => (window.turn = turn))');
  await page.mouse.move(60, 70);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, 120);
  await expect
    .poll(() => page.evaluate('window.turn'))
    .toMatchObject({ x: 10, y: 20, deltaY: 120, zoom: true });
  expect(await page.evaluate('host.modifiers().command')).toBe(true);
  await page.keyboard.up('Control');
  expect(await page.evaluate('host.modifiers().command')).toBe(false);
});

test('the screen stays on, and closing asks first, until the last hold ends', async ({
  page,
}) => {
  async function after(step: string) {
    await page.evaluate(`${step}; null`);
    return page.evaluate(`({
      awake: locks.size > 0,
      asks: !dispatchEvent(new Event('beforeunload', { cancelable: true })),
    })`);
  }
  await after(`
    window.locks = new Set();
    const request = async () => {
      const lock = { release: () => locks.delete(lock) };
      locks.add(lock);
      return lock;
    };
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
    window.holds = [host.stayAwake(), host.stayAwake()]`);
  const leaveAndReturn = `locks.clear(); document.dispatchEvent(new Event('visibilitychange'))`;

  expect(await after('holds[0]()')).toEqual({ awake: true, asks: true });
  expect(await after(leaveAndReturn)).toEqual({ awake: true, asks: true });
  expect(await after('holds[1]()')).toEqual({ awake: false, asks: false });
});
