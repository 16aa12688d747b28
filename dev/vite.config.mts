import { defineConfig, mergeConfig } from 'vite';
import { inProject, reactNativeWeb } from '../desktop/vite.config.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(mode), {
    root: inProject('dev/web'),
    optimizeDeps: {
      // Each icon is its own dependency, so a cached scan is soon outdated.
      force: true,
      // Vite's scan does not follow `new Worker`, and a library found late reloads the page.
      entries: ['index.html', '../../drivers/web/**/*.ts'],
    },
  }),
);
