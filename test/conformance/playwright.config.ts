import { defineConfig } from '@playwright/test';
import { DESKTOP, SHIPPED_BUILD } from '../../playwright.config';

export default defineConfig({
  ...SHIPPED_BUILD,
  testDir: '.',
  projects: [DESKTOP],
});
