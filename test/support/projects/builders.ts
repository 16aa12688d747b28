import { checkProject } from '../../../src/formats/project/checkProject';
import {
  encodeProject,
  type WriteTarget,
} from '../../../src/formats/project/encodeProject';
import { openProject } from '../../../src/formats/project/projectFile';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { byGroup } from '../../../src/music/groups';
import { BLANK_PAD, PAD_NUMBERS } from '../../../src/music/pads';
import type {
  Effects,
  FaderPoint,
  KeptEvent,
  Note,
  Pad,
  Project,
  Scene,
} from '../../../src/music/project';
import { FOUR_FOUR } from '../../../src/music/time';
import { GROUPS, type Group, type Model } from '../../../src/types/ids';
import {
  f32,
  rawArchive,
  rawEffects,
  rawNote,
  rawPad,
  rawPattern,
  rawScenes,
  rawSettings,
  u16,
  withBytes,
} from './rawArchives';

export const TARGETS: Record<Model, WriteTarget> = {
  ep133: { model: 'ep133', firmware: '2.5.1', hasSongs: true },
  ep40: { model: 'ep40', firmware: '2.5.1', hasSongs: true },
  ep1320: { model: 'ep1320', firmware: '1.0.3', hasSongs: false },
};

export function note(values: Partial<Note> = {}): Note {
  return {
    kind: 'note',
    tick: 0,
    pad: 10,
    pitch: 60,
    velocity: 100,
    length: 24,
    spare: 0,
    ...values,
  };
}

export function faderPoint(values: Partial<FaderPoint> = {}): FaderPoint {
  return {
    kind: 'fader',
    tick: 0,
    parameter: 0,
    value: 16384,
    spare: 0,
    ...values,
  };
}

/** A recorded pitch bend. */
export function keptEvent(values: Partial<KeptEvent> = {}): KeptEvent {
  return {
    kind: 'kept',
    tick: 0,
    data: [0x4a, 0xe0, 0, 0x40, 0],
    spare: 0,
    ...values,
  };
}

export function scene(
  [A, B, C, D] = [1, 1, 1, 1],
  signature = FOUR_FOUR,
): Scene {
  return { patterns: { A, B, C, D }, signature };
}

/** Blank pads but for these, by group and pad number: `{ A: { 10: { slot: 1 } } }`. */
export function padsWith(
  pads: Partial<Record<Group, Record<number, Partial<Pad>>>>,
): Project['pads'] {
  return byGroup(group =>
    PAD_NUMBERS.map(pad => ({ ...BLANK_PAD, ...pads[group]?.[pad] })),
  );
}

export function projectWith(values: Partial<Project> = {}): Project {
  return { ...BLANK_PROJECT, ...values };
}

function effectsMember({ effect, x, y, compressor, sidechain }: Effects) {
  const knobs = withBytes(rawEffects(effect), {
    [8 + 4 * effect]: f32(x),
    [72 + 4 * effect]: f32(y),
    136: [...f32(compressor.drive), ...f32(compressor.speed)],
  });
  if (!sidechain) {
    return knobs.slice(0, 144);
  }
  const routing = GROUPS.map(group => sidechain.groups[group]).flatMap(
    ({ ducked, triggers }) =>
      u16(
        triggers.reduce(
          (bits, pad) => bits + 2 ** (pad - 1),
          ducked ? 0x8000 : 0,
        ),
      ),
  );
  return withBytes(knobs, {
    144: [...f32(sidechain.length), ...f32(sidechain.shape), ...routing],
  });
}

/**
 * The project as the app would write it to an empty slot, so absent patterns that its scenes
 * name come back as empty ones. It keeps its song, effects and live loops on any model.
 */
export function archiveOf(project: Project, model: Model = 'ep133') {
  const start = openProject(
    rawArchive({
      ...(project.effects && { fx_settings: effectsMember(project.effects) }),
      ...(project.hasLiveLoops && {
        live: withBytes(new Uint8Array(48), { 0: 1 }),
      }),
    }),
  );
  const edited = { ...project, effects: start.project.effects };
  return encodeProject(edited, start, { ...TARGETS[model], hasSongs: true });
}

export function fileOf(project: Project, model: Model = 'ep133') {
  return openProject(archiveOf(project, model));
}

/** Passes bytes through the checks as a project that a unit made. */
export function checkedArchiveOf(bytes: Uint8Array, model: Model = 'ep133') {
  return checkProject(bytes, { target: TARGETS[model], original: bytes });
}

/** Old firmware: short members, 3/4, a pitch bend, and a last scene that equals the filler. */
export function oldFormArchive() {
  const scenes = [
    [1, 1, 1, 1, 3, 4],
    [2, 1, 2, 1, 4, 4],
    [1, 1, 1, 1, 4, 4],
  ];
  const bend = [48, 0, 0x4a, 0xe0, 0, 0x50, 0, 0x40];
  return rawArchive(
    {
      fx_settings: rawEffects(2, 144),
      'pads/a/p10': rawPad(26, { 1: u16(1), 8: u16(4000) }),
      'pads/c/p10': rawPad(26, { 1: u16(500), 8: u16(9000), 23: 1 }),
      'patterns/a01': rawPattern(1, [rawNote(0, 10, 100, 0x1f), rawNote(101)]),
      'patterns/a02': rawPattern(3, [rawNote(0), rawNote(400), rawNote(2000)]),
      'patterns/c01': rawPattern(2, [rawNote(0), bend, rawNote(48)]),
      scenes: rawScenes(scenes, { filler: 1 }),
      settings: rawSettings(48, 220),
    },
    'oldFirmware',
  );
}

/** A pad and pattern A01, with no `scenes` and no `settings`. */
export function noScenesArchive() {
  return rawArchive({
    'pads/a/p10': rawPad(27, { 1: u16(1), 8: u16(4000) }),
    'patterns/a01': rawPattern(1, [rawNote(0), rawNote(192, 10, 80, 8)]),
  });
}

/** An EP-40 project with `live`: a loop on D7, a Supertone on B1, and no patterns. */
export function liveArchive() {
  const unset = new Array(10).fill(255);
  return rawArchive({
    live: withBytes(new Uint8Array(48), { 36: 1 }),
    'pads/b/p07': rawPad(29, { 1: u16(1002), 3: unset, 27: [17, 231] }),
    'pads/d/p01': rawPad(29, {
      1: u16(500),
      8: u16(9000),
      23: 3,
      27: [8, 252],
    }),
    settings: rawSettings(85),
  });
}
