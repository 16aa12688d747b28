import assert from 'node:assert';
import fc from 'fast-check';
import { parseJsonObject } from '../../../src/formats/jsonObject';
import { encodeKitPads } from '../../../src/formats/kit/kitFile';
import { encodeProject } from '../../../src/formats/project/encodeProject';
import {
  encodeChangeFile,
  parseChangeFile,
} from '../../../src/formats/sync/changeFile';
import {
  buildNextVector,
  resolveVersions,
  type SyncRecord,
} from '../../../src/formats/sync/SyncRecord';
import type { Validator } from '../../../src/formats/sync/validators';
import {
  isKitValue,
  isProjectValue,
} from '../../../src/formats/sync/valueValidators';
import { draftOf } from '../../../src/music/edits/draft';
import { editsBetween } from '../../../src/music/edits/editsBetween';
import { withKept } from '../../../src/music/keptByApp';
import { BLANK_PAD, withPad } from '../../../src/music/pads';
import type { KitRecord } from '../../../src/storage/KitStore';
import { BEAT, KICK_PAD } from '../backups/music';
import { noiseSound } from '../backups/sounds';
import {
  faderPoint,
  fileOf,
  keptEvent,
  note,
  scene,
  TARGETS,
} from '../projects/builders';
import { outcomeOf } from '../projects/refusals';
import { BRANCH_A, BRANCH_B, buildRecord } from '../sync/records';
import { ALL_SOUND_SETTINGS, assertUsableSound } from './audioTargets';
import type { FuzzTarget } from './FuzzTarget';
import { mutateJson, mutateJsonBytes } from './mutations';
import { assertPlayable } from './projectTargets';

const CONTENT_ID = 'c'.repeat(64);
const BEAT_FILE = fileOf(BEAT);
const { pcm: PCM, ...SOUND_INFO } = noiseSound(1, {
  settings: ALL_SOUND_SETTINGS,
});
const SOUNDS = [{ slot: 1, info: SOUND_INFO, content: CONTENT_ID }];

/** It has one change of each kind. */
function buildProjectJson() {
  const { project } = BEAT_FILE;
  const edited = {
    ...withPad(project, KICK_PAD, { ...BLANK_PAD, slot: 7 }),
    tempo: 99,
    scenes: [...project.scenes, scene([1, 1, 1, 1])],
    song: [4, 1],
    patterns: {
      ...project.patterns,
      A01: { bars: 1, events: [note(), faderPoint(), keptEvent()] },
      B01: { bars: 2, events: [note({ tick: 400 })] },
    },
  };
  const kept = {
    sceneLabels: { 1: { name: 'Intro', colour: 2 } },
    song: [1, 2],
  };
  const edits = editsBetween(withKept(project, kept), edited);
  return {
    name: 'Beat',
    model: 'ep133',
    firmware: '2.5.1',
    content: CONTENT_ID,
    kept,
    sounds: [],
    edits,
  };
}

function parseValue(bytes: Uint8Array, isValid: Validator) {
  const json = parseJsonObject(bytes);
  return isValid(json) ? json : null;
}

export const SYNC_TARGETS: FuzzTarget[] = [
  {
    name: 'sync change file',
    createInputs() {
      const records = [
        buildRecord({ valueId: CONTENT_ID }),
        buildRecord({
          branch: BRANCH_B,
          vector: { [BRANCH_A]: 1, [BRANCH_B]: 2 },
        }),
      ];
      return mutateJsonBytes(parseJsonObject(encodeChangeFile(records))!);
    },
    parse: parseChangeFile,
    checkResult(records: SyncRecord[]) {
      for (const record of records) {
        const successor = {
          ...record,
          vector: buildNextVector(records, record.branch),
        };
        assert.equal(resolveVersions(record, successor).winner, successor);
        assert(
          parseChangeFile(encodeChangeFile([successor])),
          'The next version is invalid.',
        );
      }
    },
  },
  {
    name: 'synced project',
    createInputs: () => mutateJsonBytes(buildProjectJson()),
    parse: bytes => parseValue(bytes, isProjectValue),
    checkResult({ kept, edits }) {
      const { staged } = draftOf(withKept(BEAT_FILE.project, kept), edits);
      assertPlayable(staged);
      outcomeOf(() => encodeProject(staged, BEAT_FILE, TARGETS.ep133));
    },
  },
  {
    name: 'synced kit',
    createInputs() {
      const kit = {
        kind: 'kit',
        name: 'Kit',
        model: 'ep40',
        pads: BEAT.pads,
        sounds: SOUNDS,
        createdAt: buildRecord().updatedAt,
      };
      const replaceSounds = (json: string) =>
        Buffer.from(JSON.stringify({ ...kit, sounds: JSON.parse(json) }));
      return fc.oneof(
        mutateJsonBytes(kit),
        mutateJson(SOUNDS).map(replaceSounds),
      );
    },
    parse: bytes => parseValue(bytes, isKitValue),
    checkResult(kit: KitRecord) {
      outcomeOf(() => encodeKitPads(kit));
      kit.sounds.forEach(({ info }) =>
        assertUsableSound({ ...info, size: PCM.length, pcm: PCM }),
      );
    },
  },
];
