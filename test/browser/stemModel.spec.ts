import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { buildStemModel, MODEL_GAINS } from '../support/audio/buildStemModel';

/** Served by `context.route`; no server listens on it. */
const ORIGIN = 'http://localhost:5221';

const filesByPath = new Map([
  ['/', '<script type="module" src="page.js"></script>'],
]);

test.beforeAll(async () => {
  const { build } = await import('vite');
  const { reactNativeWeb } = await import('../../desktop/vite.config.mts');
  const { output } = await build({
    ...reactNativeWeb('production'),
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      rolldownOptions: {
        input: path.join(__dirname, '../support/audio/stemModelPage.ts'),
        output: { entryFileNames: 'page.js' },
      },
    },
  });
  output.forEach(file =>
    filesByPath.set(`/${file.fileName}`, file.code ?? file.source),
  );
});

test.beforeEach(async ({ context, page }) => {
  await context.route('**', route => route.abort());
  await context.route(`${ORIGIN}/**`, route => {
    const { pathname } = new URL(route.request().url());
    const contentType = pathname.endsWith('.js')
      ? 'text/javascript'
      : 'text/html';
    return route.fulfill({
      contentType,
      body: Buffer.from(filesByPath.get(pathname)),
    });
  });
  await page.goto(ORIGIN);
});

function separateTone(page: Page, model: Buffer, options = {}) {
  return page.evaluate(
    args => globalThis.separateTone(...args),
    [[...model], options],
  );
}

test('the stems are the outputs of the model, with piano folded into other', async ({
  page,
}) => {
  const { drums, bass, vocals, guitar, other, piano } = MODEL_GAINS;
  const expectedGains = { drums, bass, vocals, guitar, other: other + piano };
  expect(await separateTone(page, buildStemModel())).toEqual(
    Object.entries(expectedGains).map(([name, gain]) => ({
      name,
      gain: expect.closeTo(gain, 5),
      peakError: expect.closeTo(0, 5),
    })),
  );
});

const INVALID_MODELS = [
  ['a truncated model', buildStemModel().subarray(0, 60), 'damaged'],
  [
    'a model with NaN weights',
    buildStemModel({ gains: Array(6).fill(NaN) }),
    'damaged',
  ],
  [
    'a four-stem model',
    buildStemModel({ gains: [1, 0, 0, 0] }),
    'different model',
  ],
  [
    'a model with another input',
    buildStemModel({ inputName: 'image' }),
    'different model',
  ],
];

for (const [description, model, expectedText] of INVALID_MODELS) {
  test(`${description} is rejected`, async ({ page }) => {
    expect(await separateTone(page, model)).toEqual({
      code: 'unrecognisedFile',
      message: expect.stringContaining(expectedText),
    });
  });
}

test('an abort cancels the run', async ({ page }) => {
  expect(
    await separateTone(page, buildStemModel(), { abortsOnProgress: true }),
  ).toMatchObject({ code: 'cancelled' });
});
