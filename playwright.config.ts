import {
  defineConfig,
  type PlaywrightTestConfig,
  type Project,
} from '@playwright/test';
import path from 'node:path';
import { chromiumLaunch } from './test/support/chromium';

const PORT = Number(process.env.PADLOFT_TEST_PORT ?? 4173);
const ADDRESS = `http://127.0.0.1:${PORT}`;

export const PHONE: Project = {
  name: 'phone',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
  },
};

export const DESKTOP: Project = {
  name: 'desktop',
  use: { viewport: { width: 1400, height: 900 } },
};

/** These do not depend on the layout, so they run only at the desktop size. */
const SIZE_INDEPENDENT_SPECS = [
  'audioOutput.spec.ts',
  'compressionStreams.spec.ts',
  'devEntry.spec.ts',
  'host.spec.ts',
  'install.spec.ts',
  'stemModel.spec.ts',
  'storage*.spec.ts',
];

/** Builds the desktop app as it ships, and serves that. */
export const SHIPPED_BUILD: PlaywrightTestConfig = {
  testMatch: '*.spec.ts',
  outputDir: path.join(__dirname, 'build/playwright'),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: ADDRESS,
    launchOptions: chromiumLaunch(),
    // Precaching in every test's context would only cost time. install.spec.ts allows them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    actionTimeout: 20000,
  },
  webServer: {
    command: `npm run build && npx vite preview --config desktop/vite.config.mts --host 127.0.0.1 --port ${PORT} --strictPort`,
    cwd: __dirname,
    url: ADDRESS,
    timeout: 300000,
  },
};

export default defineConfig({
  ...SHIPPED_BUILD,
  testDir: 'test/browser',
  projects: [{ ...PHONE, testIgnore: SIZE_INDEPENDENT_SPECS }, DESKTOP],
});
