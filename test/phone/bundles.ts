import assert from 'node:assert/strict';
import path from 'node:path';
import { hermesProgram } from '../../bench/harness/hermes';
import { buildFolder, ROOT } from '../../bench/harness/paths';
import { filesIn, run, textOf } from './tools';

const NOT_FOR_PHONES =
  /^(dev|test|bench|desktop|drivers\/web|node_modules\/(react-native|onnxruntime)-web)\//;
const NOT_FOR_DESKTOP = /^(dev|test|bench|drivers\/native)\//;

const bundleFile = (name: string) =>
  path.join(buildFolder('phone'), `${name}.js`);

function listMappedSources(mapFile: string): string[] {
  return JSON.parse(textOf(mapFile)).sources;
}

/** Makes a release bundle and returns the files in it, as its source map lists them. */
function bundle(name: string, entry: string, platform: string): string[] {
  const file = bundleFile(name);
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    '--dev=false',
    // As in the Gradle and Xcode builds, which leave that to Hermes.
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  ]);
  return listMappedSources(`${file}.map`).map(source =>
    path.relative(ROOT, source).split(path.sep).join('/'),
  );
}

export function checkReleaseBundle(platform: string) {
  const sources = bundle(platform, 'index.js', platform);
  for (const needed of ['App.tsx', 'src/specs/NativeMidi.ts']) {
    assert.ok(sources.includes(needed), `The bundle lacks ${needed}`);
  }
  assert.deepEqual(
    sources.filter(source => NOT_FOR_PHONES.test(source)),
    [],
  );
}

export function checkBytecode(platform: string) {
  const file = bundleFile(platform);
  const compiler = hermesProgram('hermes-compiler/hermesc', 'hermesc');
  run(compiler, ['-O', '-w', '-emit-binary', `-out=${file}.hbc`, file]);
}

export function checkDevBundle() {
  const sources = bundle('dev', 'dev/index.js', 'android');
  const hasFake = sources.some(source => source.startsWith('dev/sampler/'));
  assert.ok(hasFake, 'The dev bundle lacks the fake sampler');
  assert.deepEqual(
    sources.filter(source => /^(desktop|dev\/web|drivers\/web)\//.test(source)),
    [],
  );
}

export async function checkDesktopBundle() {
  const { build } = await import('vite');
  const outDir = path.join(buildFolder('phone'), 'desktop');
  await build({
    configFile: path.join(ROOT, 'desktop/vite.config.mts'),
    logLevel: 'error',
    build: { outDir, sourcemap: true, minify: false },
  });
  const sources = filesIn(outDir, '.js.map')
    .flatMap(listMappedSources)
    .map(source => source.replace(/^(\.\.\/)+/, ''));
  for (const expected of ['App.tsx', 'drivers/web/workerEntry.ts']) {
    assert.ok(sources.includes(expected), `The bundle lacks ${expected}`);
  }
  assert.deepEqual(
    sources.filter(source => NOT_FOR_DESKTOP.test(source)),
    [],
  );
}
