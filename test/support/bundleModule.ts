import { build, type Plugin } from 'esbuild';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

/** The URL path of `file`, which is absolute or relative to the project's root. */
export function getModulePathname(file: string): string {
  const relativePath = path.relative(ROOT, path.resolve(ROOT, file));
  return `/${relativePath.split(path.sep).join('/')}`;
}

/** Lets a bundled file find its worker with `new URL('./worker.ts', import.meta.url)`. */
const keepModuleUrls: Plugin = {
  name: 'keep-module-urls',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path: file }) => {
      const source = await readFile(file, 'utf8');
      const url = `(location.origin + ${JSON.stringify(getModulePathname(file))})`;
      return {
        contents: source.replaceAll('import.meta.url', url),
        loader: 'ts',
      };
    });
  },
};

/** Bundles the TypeScript file at the URL path `pathname` as an ES module. */
export async function bundleModule(pathname: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(ROOT, pathname)],
    bundle: true,
    write: false,
    format: 'esm',
    define: { global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
    plugins: [keepModuleUrls],
  });
  return outputFiles[0].text;
}
