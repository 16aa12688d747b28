import assert from 'node:assert';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { FakeCable } from '../../../dev/sampler/FakeCable';
import { encodeMeta, readMeta } from '../../../src/formats/backup/origin';
import { convertProjects } from '../../../src/formats/backup/restoreFiles';
import { crcOf } from '../../../src/formats/bytes';
import { parseJsonObject } from '../../../src/formats/jsonObject';
import {
  encodeKitManifest,
  encodeKitPads,
  getKitSoundPath,
  KIT_MANIFEST_PATH,
  KIT_PADS_PATH,
} from '../../../src/formats/kit/kitFile';
import type { ProjectFile } from '../../../src/formats/project/projectFile';
import { writeWav } from '../../../src/formats/wav/writeWav';
import type { Sound } from '../../../src/music/sound';
import { openContext } from '../../../src/workflows/openContext';
import { importKitFile } from '../../../src/workflows/kits/kitFiles';
import { testServices } from '../app/testServices';
import {
  buildPak,
  createReadableFile,
  openBytes,
  ORIGIN,
  readAllSounds,
} from '../backups/files';
import { buildRawZip } from '../backups/rawZip';
import { noiseSound } from '../backups/sounds';
import { noScenesArchive, padsWith, TARGETS } from '../projects/builders';
import { outcomeOf } from '../projects/refusals';
import { VirtualClock } from '../VirtualClock';
import { assertUsableSound, mutateWavFiles } from './audioTargets';
import type { FuzzTarget } from './FuzzTarget';
import { mutateBytes, mutateJsonBytes, mutateOneFile } from './mutations';
import { mutateMembers } from './projectTargets';

const PROJECT = noScenesArchive();
const SOUNDS = {
  1: noiseSound(1, { size: 40 }),
  100: noiseSound(2, { size: 40 }),
};
const PAK = buildPak({ 1: PROJECT, 3: PROJECT }, SOUNDS);
const PPAK = buildPak({ 1: PROJECT }, SOUNDS, { ...ORIGIN, kind: 'project' });
const KIT = {
  kind: 'kit',
  name: 'Kit',
  model: 'ep40',
  pads: padsWith({ A: { 1: { slot: 1 }, 2: { slot: 1002, knobs: [1, 2] } } }),
} as const;
const KIT_FILES = {
  [KIT_MANIFEST_PATH]: encodeKitManifest({
    ...KIT,
    sounds: [{ slot: 1, name: 'kick' }],
  }),
  [KIT_PADS_PATH]: encodeKitPads(KIT),
  [getKitSoundPath(1)]: writeWav(SOUNDS[1]),
};

function packFiles(files: Record<string, Uint8Array>, zip64 = false) {
  return buildRawZip(
    Object.entries(files).map(([name, content]) => ({
      name,
      content,
      method: 0,
    })),
    { zip64 },
  );
}

function mutateEntry(content: Uint8Array, name: string) {
  if (name.endsWith('.json')) {
    return mutateJsonBytes(parseJsonObject(content)!);
  }
  return name.endsWith('.tar') ? mutateMembers(content) : mutateWavFiles();
}

/** Both copies of the name change alike, as they must to pass the ZIP reader. */
function mutateEntryNames(files: Record<string, Uint8Array>) {
  const variants = Object.keys(files).map(name =>
    mutateBytes(Buffer.from(name)).map(nameBytes => {
      const { [name]: content, ...otherFiles } = files;
      return { ...otherFiles, [Buffer.from(nameBytes).toString()]: content };
    }),
  );
  return fc.oneof(...variants);
}

/** Valid ZIP files with one mutated entry. */
function mutateEntries(files: Record<string, Uint8Array>) {
  return fc
    .oneof(
      { weight: 4, arbitrary: mutateOneFile(files, mutateEntry) },
      mutateEntryNames(files),
    )
    .map(mutated => packFiles(mutated));
}

async function readBackup(bytes: Uint8Array) {
  const { backups, skippedFiles } = await openBytes(bytes);
  return { ...backups[0], ...(await readAllSounds(backups[0])), skippedFiles };
}

export const ARCHIVE_TARGETS: FuzzTarget[] = [
  {
    name: 'ZIP structure of a backup',
    createInputs() {
      const entries = Object.entries(unzipSync(PAK)).map(([name, content]) => ({
        name,
        content,
      }));
      const nestedPak = buildRawZip([{ name: 'a.pak', content: PAK }]);
      return fc.oneof(
        ...[PAK, buildRawZip(entries, { zip64: true }), nestedPak].map(
          mutateBytes,
        ),
        mutateBytes(PAK).map(content =>
          buildRawZip([{ name: 'a.pak', content }]),
        ),
      );
    },
    parse: readBackup,
    // Nothing is wrong, and nothing is left out silently.
    checkResult({
      projects,
      sounds,
      damagedProjects,
      damagedSounds,
      skippedFiles,
    }) {
      for (const { pcm } of Object.values<Sound>(sounds)) {
        assert(
          [SOUNDS[1].crc, SOUNDS[100].crc].includes(crcOf(pcm)),
          'A sound has changed.',
        );
      }
      for (const { bytes } of Object.values<ProjectFile>(projects)) {
        assert.equal(Buffer.compare(bytes, PROJECT), 0);
      }
      if (skippedFiles.length === 0) {
        for (const [slot, { name }] of Object.entries<Sound>(sounds)) {
          assert.equal(name, SOUNDS[slot].name);
        }
        const items = [
          ...Object.keys(projects),
          ...Object.keys(sounds),
          ...damagedProjects,
          ...damagedSounds,
        ];
        assert.equal(items.length, 4);
      }
    },
  },
  {
    name: 'entries of a .pak or .ppak',
    createInputs: () =>
      fc.oneof(
        mutateEntries(unzipSync(PAK)),
        mutateEntries(unzipSync(PPAK)),
        mutateEntries({ 'P01.tar': PROJECT }),
      ),
    parse: readBackup,
    checkResult({ origin, projects, sounds }) {
      assert.equal(
        readMeta(encodeMeta(origin, new Date(0)))?.model,
        origin.model,
      );
      Object.values<Sound>(sounds).forEach(assertUsableSound);
      outcomeOf(() => convertProjects(projects, TARGETS.ep40));
    },
  },
  {
    name: '.padkit file',
    createInputs: () =>
      fc.oneof(
        { weight: 4, arbitrary: mutateEntries(KIT_FILES) },
        mutateBytes(zipSync(KIT_FILES, { mtime: ORIGIN.madeAt! })),
      ),
    async parse(bytes) {
      const context = await openContext(
        testServices(new VirtualClock(), new FakeCable()),
      );
      const kit = await context.jobs.run('import', '', job =>
        importKitFile(context, createReadableFile(bytes), job),
      );
      return (
        kit && {
          kit,
          sounds: await Promise.all(
            kit.sounds.map(sound => context.sounds.get(sound)),
          ),
        }
      );
    },
    checkResult({ kit, sounds }) {
      encodeKitPads(kit);
      sounds.forEach(assertUsableSound);
    },
    isSlow: true,
  },
];
