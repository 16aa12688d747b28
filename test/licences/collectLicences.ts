import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../bench/harness/paths';
import type { LicenceEntry } from '../../src/screens/settings/about/LicenceEntry';
import { collectDownloadedLicences } from './downloadedLibraries';

export const LICENCES_PATH = path.join(ROOT, 'assets/licences.json');

const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)(\.|-|$)/i;
const FONT_LICENCE_SUFFIX = '-OFL.txt';
/** Build tools and type declarations that shipped packages declare as dependencies. No bundle holds them. */
const BUILD_ONLY_PATTERNS = [
  /^@(types|jest|jridgewell)\//,
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel|jest|hermes)-/,
  /^metro-(?!runtime$)/,
  /^(commander|convert-source-map|glob|react-devtools-core|tinyglobby|ws|yargs)$/,
];
/** For packages without a `license` field, as their source headers state. */
const UNDECLARED_LICENCES: Record<string, string> = {
  '@nozbe/sqlite': 'Public domain',
};

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

function readText(...segments: string[]) {
  const text = fs.readFileSync(path.join(ROOT, ...segments), 'utf8');
  return text.replace(/\r\n/g, '\n').trim();
}

function readLicenceFiles(directory: string) {
  return fs
    .readdirSync(path.join(ROOT, directory))
    .filter(name => LICENCE_FILE_PATTERN.test(name))
    .sort()
    .map(name => readText(directory, name))
    .join('\n\n');
}

/** Every package that the app's dependencies reach, resolved as Node resolves them. */
function collectPackageLicences(): LicenceEntry[] {
  const packages: Record<string, LockedPackage> = JSON.parse(
    readText('package-lock.json'),
  ).packages;
  const visitedDirectories = new Set<string>();
  const entries = new Map<string, LicenceEntry>();

  function resolvePackage(parentDirectory: string, name: string): string {
    const directory = path.posix.join(parentDirectory, 'node_modules', name);
    return directory in packages || parentDirectory === '.'
      ? directory
      : resolvePackage(path.posix.dirname(parentDirectory), name);
  }

  function visitDependencies(parentDirectory: string) {
    for (const name of Object.keys(
      packages[parentDirectory].dependencies ?? {},
    )) {
      const directory = resolvePackage(parentDirectory, name);
      const isBuildOnly = BUILD_ONLY_PATTERNS.some(pattern =>
        pattern.test(name),
      );
      if (!isBuildOnly && !visitedDirectories.has(directory)) {
        const licence =
          packages[directory].license ?? UNDECLARED_LICENCES[name];
        visitedDirectories.add(directory);
        entries.set(`${name} ${licence}`, {
          name,
          licence,
          text: readLicenceFiles(directory),
        });
        visitDependencies(directory);
      }
    }
  }

  visitDependencies('');
  return [...entries.keys()].sort().map(key => entries.get(key)!);
}

function collectFontLicences(): LicenceEntry[] {
  return fs
    .readdirSync(path.join(ROOT, 'assets/fonts'))
    .filter(fileName => fileName.endsWith(FONT_LICENCE_SUFFIX))
    .sort()
    .map(fileName => ({
      name: `${fileName.replace(FONT_LICENCE_SUFFIX, '').replace(/_/g, ' ')} (font)`,
      licence: 'OFL-1.1',
      text: readText('assets/fonts', fileName),
    }));
}

/** The licence comment of a library whose source react-native-audio-api includes. */
function readAudioLibraryLicence(filePath: string, pattern: RegExp) {
  const source = readText(
    'node_modules/react-native-audio-api/common/cpp/audioapi',
    filePath,
  );
  const match = pattern.exec(source);
  if (!match) {
    throw new Error(`${filePath} has no match for ${pattern}`);
  }
  return match[0].replace(/^ *(\/\/|\*)? */gm, '');
}

function collectNativeLicences(): LicenceEntry[] {
  const entries = [
    {
      name: 'Hermes',
      licence: 'MIT',
      // The parser is published from the engine's repository, under the same licence.
      text: readLicenceFiles('node_modules/hermes-parser'),
    },
    {
      name: 'FMDB',
      licence: 'MIT',
      text: readLicenceFiles(
        'node_modules/@nozbe/watermelondb/native/ios/WatermelonDB/FMDB',
      ),
    },
    {
      name: 'concurrentqueue',
      licence: 'BSD-2-Clause',
      text: readAudioLibraryLicence(
        'libs/concurrentqueue/concurrentqueue.h',
        /Copyright.*?SUCH DAMAGE\./s,
      ),
    },
    {
      name: 'cpp-base64',
      licence: 'Zlib',
      text: readAudioLibraryLicence(
        'libs/base64/base64.h',
        /Copyright.*?source distribution\./s,
      ),
    },
    {
      name: 'miniaudio',
      licence: 'MIT-0',
      text: readAudioLibraryLicence(
        'libs/miniaudio/miniaudio.h',
        /Copyright \d+ David Reid.*?\nSOFTWARE\./s,
      ),
    },
    {
      name: 'PFFFT',
      licence: 'FFTPACK licence',
      text: readAudioLibraryLicence(
        'libs/pffft/pffft.c',
        /Copyright.*?SOFTWARE\./s,
      ),
    },
    {
      name: 'r8brain-free-src',
      licence: 'MIT',
      text: readAudioLibraryLicence(
        'dsp/r8brain/r8bbase.h',
        /The MIT License.*?Voxengo"/s,
      ),
    },
  ];
  return entries.map(entry => ({
    ...entry,
    name: `${entry.name} (in the phone app)`,
  }));
}

export function collectLicences(): LicenceEntry[] {
  const ffmpeg = {
    name: 'FFmpeg AAC encoder (in the desktop app)',
    licence: 'LGPL-2.1-or-later',
    text: readLicenceFiles(
      'node_modules/@mediabunny/aac-encoder/licenses/ffmpeg',
    ),
  };
  const workbox = {
    name: 'Workbox (in the desktop app)',
    licence: 'MIT',
    text: readLicenceFiles('node_modules/workbox-window'),
  };
  return [
    ...collectFontLicences(),
    ffmpeg,
    workbox,
    ...collectNativeLicences(),
    ...collectDownloadedLicences(),
    ...collectPackageLicences(),
  ];
}
