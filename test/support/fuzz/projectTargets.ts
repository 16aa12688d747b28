import assert from 'node:assert';
import fc from 'fast-check';
import { flawsOf } from '../../../dev/sampler/archive/flaws';
import { profileOf } from '../../../dev/sampler/profile';
import { writeMidiFile } from '../../../src/formats/midi/writeMidiFile';
import { readArchive } from '../../../src/formats/project/archive';
import {
  checkProject,
  isSafeProject,
} from '../../../src/formats/project/checkProject';
import { convertProject } from '../../../src/formats/project/convertProject';
import { encodeProject } from '../../../src/formats/project/encodeProject';
import {
  openProject,
  type ProjectFile,
} from '../../../src/formats/project/projectFile';
import type { Project } from '../../../src/music/project';
import { buildTimeline } from '../../../src/music/timeline';
import type { Model } from '../../../src/types/ids';
import {
  checkedArchiveOf,
  liveArchive,
  oldFormArchive,
  TARGETS,
} from '../projects/builders';
import {
  membersOf,
  rawArchive,
  rawEffects,
  rawNote,
  rawPattern,
  rawScenes,
  writeTarChecksum,
} from '../projects/rawArchives';
import { outcomeOf } from '../projects/refusals';
import type { FuzzTarget } from './FuzzTarget';
import { mutateBytes, mutateOneFile } from './mutations';

const TAR_BLOCK_SIZE = 512;
/** From the name to the type flag. */
const TAR_FIELDS_SIZE = 157;

const EP40_ARCHIVE = rawArchive(
  {
    ...membersOf(liveArchive()),
    fx_settings: rawEffects(7),
    scenes: rawScenes([[1, 1, 1, 1, 7, 8]], { song: [1, 1] }),
    'patterns/a01': rawPattern(
      2,
      [rawNote(0), [6, 0, 1, 3, 0, 0, 9, 0], rawNote(300)],
      true,
    ),
  },
  'unit',
  [
    'fx_settings',
    'pads/b/p07',
    'pads/d/p01',
    'patterns/a01',
    'scenes',
    'settings',
  ],
);

export function mutateMembers(archive: Uint8Array) {
  return mutateOneFile(membersOf(archive)).map(members => rawArchive(members));
}

/** Mutates the fields of one header, and corrects its checksum. */
function mutateTarHeaders(archive: Uint8Array) {
  const variants = readArchive(archive).members.map(({ blocks }) =>
    mutateBytes(blocks.subarray(0, TAR_FIELDS_SIZE)).map(fields => {
      const copy = Buffer.from(archive);
      const header = copy.subarray(
        blocks.byteOffset,
        blocks.byteOffset + TAR_BLOCK_SIZE,
      );
      header.set(fields);
      writeTarChecksum(header);
      return new Uint8Array(copy);
    }),
  );
  return fc.oneof(...variants);
}

export function assertPlayable(project: Project) {
  const score = {
    title: '',
    project,
    passage: { kind: 'song' },
    sounds: {},
  } as const;
  assert(
    Number.isFinite(buildTimeline(project, score.passage).length),
    'The song has no finite length.',
  );
  outcomeOf(() => writeMidiFile(score));
}

function checkProjectFile(file: ProjectFile, model: Model) {
  const { bytes } = file;
  const target = TARGETS[model];
  const project = JSON.parse(JSON.stringify(file.project));
  assert(
    encodeProject(project, file, target) === bytes,
    'An unedited project was re-encoded.',
  );
  assertPlayable(project);
  if (!isSafeProject(bytes, target)) {
    return;
  }
  // The fake shares no code with the checks. These keep a fader value that came with the project, by design.
  const flaws = flawsOf(bytes, profileOf({ model }));
  expect(flaws.filter(flaw => !flaw.includes('resting fader'))).toEqual([]);
  const edited = encodeProject({ ...project, tempo: 101 }, file, target);
  checkProject(edited, { target, original: bytes });
  const otherModel = model === 'ep40' ? 'ep1320' : 'ep40';
  checkedArchiveOf(
    convertProject(file, TARGETS[otherModel]).file.bytes,
    otherModel,
  );
}

export const PROJECT_TARGETS: FuzzTarget[] = [
  {
    name: 'tar archive',
    createInputs: () =>
      fc.oneof(mutateBytes(oldFormArchive()), {
        weight: 3,
        arbitrary: mutateTarHeaders(oldFormArchive()),
      }),
    parse: openProject,
    checkResult: file => checkProjectFile(file, 'ep133'),
    isSlow: true,
  },
  {
    name: 'EP-133 project members',
    createInputs: () => mutateMembers(oldFormArchive()),
    parse: openProject,
    checkResult: file => checkProjectFile(file, 'ep133'),
    isSlow: true,
  },
  {
    name: 'EP-40 project members',
    createInputs: () =>
      fc.oneof(mutateMembers(liveArchive()), {
        weight: 3,
        arbitrary: mutateMembers(EP40_ARCHIVE),
      }),
    parse: openProject,
    checkResult: file => checkProjectFile(file, 'ep40'),
    isSlow: true,
  },
];
