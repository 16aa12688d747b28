import path from 'node:path';
import type { Plugin } from 'vite';

const DEFERRED_IMPORTS = [
  // The routes of the navigators that are mounted on the first screen.
  {
    importer: /\/(RootNavigator|TabNavigator|DeviceStack)\.tsx$/,
    source: /\/\w+(Screen|Stack)$/,
  },
  // The first screen's only path to the dropdown library, which imports all of Lodash.
  { importer: /\/BackUpSheet\.tsx$/, source: /\/UnitProjectPicker$/ },
];
const INITIAL_ROUTES = ['DeviceStack', 'DeviceScreen'];
const WRAPPER_PREFIX = '\0deferred-screen:';

function isDeferredImport(source: string, importer: string): boolean {
  const hasRule = DEFERRED_IMPORTS.some(
    rule => rule.importer.test(importer) && rule.source.test(source),
  );
  return hasRule && !INITIAL_ROUTES.includes(path.basename(source));
}

/**
 * Keeps the components of `DEFERRED_IMPORTS` out of the first download, by resolving each import
 * to a `createDeferredScreen` wrapper. The source keeps the static imports that a phone needs.
 */
export function splitScreens(): Plugin {
  return {
    name: 'split-screens',
    enforce: 'pre',
    resolveId: {
      filter: { id: DEFERRED_IMPORTS.map(rule => rule.source) },
      handler(source, importer = '') {
        if (!isDeferredImport(source, importer)) {
          return null;
        }
        return WRAPPER_PREFIX + path.resolve(path.dirname(importer), source);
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
