import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig, type Plugin, type UserConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { pwaOptions } from './pwaOptions.mts';
import { splitScreens } from './splitScreens.mts';

export function inProject(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

// Libraries keep their browser code in `.web` files, and ship JSX in `.js` files.
const ENDINGS = ['.mjs', '.js', '.ts', '.tsx', '.jsx', '.json'];
const extensions = [...ENDINGS.map(ending => `.web${ending}`), ...ENDINGS];
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated learns what a worklet reads from this Babel plugin, in a browser too. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|worklets|gesture-handler)|['"]worklet['"]/,
      },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code, map };
      },
    },
  };
}

/** The dropdown library re-exports three types as if they were values. */
function dropTypeExports(): Plugin {
  return {
    name: 'drop-type-exports',
    transform: {
      filter: { id: /react-native-element-dropdown\/lib\/module\/index\.js/ },
      handler: source => ({
        code: source
          .replace(/^import \{ I\w+Ref \}.*$/gm, '')
          .replace(/, I\w+Ref/g, ''),
        map: null,
      }),
    },
  };
}

/** What any page needs to run the app through react-native-web. */
export function reactNativeWeb(mode: string): UserConfig {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    plugins: [react(), worklets(), dropTypeExports()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [dropTypeExports()],
      },
    },
    worker: { format: 'es' },
    build: { rolldownOptions: { moduleTypes } },
  };
}

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(mode), {
    root: inProject('desktop'),
    base: './',
    plugins: [splitScreens(), VitePWA(pwaOptions)],
    build: {
      outDir: inProject('dist'),
      emptyOutDir: true,
      // The `startup` benchmark has the limit that matters, on the gzipped size.
      chunkSizeWarningLimit: 3000,
    },
  }),
);
