import path from 'node:path';
import type { Plugin } from 'vite';

const SCREEN_IMPORT = /\/\w+(Screen|Stack)$/;
/** The navigators that are mounted on the first screen. */
const INITIAL_NAVIGATOR = /\/(RootNavigator|TabNavigator|DeviceStack)\.tsx$/;
const INITIAL_ROUTES = ['DeviceStack', 'DeviceScreen'];
const WRAPPER_PREFIX = '\0deferred-screen:';

/**
 * Keeps every route but the first out of the first download, by resolving a navigator's import of
 * it to a `createDeferredScreen` wrapper. The source keeps the static imports that a phone needs.
 */
export function splitScreens(): Plugin {
  return {
    name: 'split-screens',
    enforce: 'pre',
    resolveId: {
      filter: { id: SCREEN_IMPORT },
      handler(source, importer = '') {
        const isDeferred =
          INITIAL_NAVIGATOR.test(importer) &&
          !INITIAL_ROUTES.includes(path.basename(source));
        const modulePath = path.resolve(path.dirname(importer), source);
        return isDeferred ? WRAPPER_PREFIX + modulePath : null;
      },
    },
    load: {
      filter: { id: /deferred-screen:/ },
      handler(id) {
        const modulePath = id.slice(WRAPPER_PREFIX.length);
        const exportName = path.basename(modulePath);
        return `
          import { createDeferredScreen } from '/deferredScreens';
          export const ${exportName} = createDeferredScreen(() =>
            import(${JSON.stringify(modulePath)}).then(module => module.${exportName}));`;
      },
    },
  };
}
