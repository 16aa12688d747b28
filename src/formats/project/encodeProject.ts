import equal from 'fast-deep-equal';
import { scenesOf } from '../../music/blankProject';
import type { Target } from '../../music/models';
import { ALL_PADS, padAt } from '../../music/pads';
import type { Project } from '../../music/project';
import type { PatternId } from '../../types/ids';
import type { ByteCount } from '../../types/units';
import { sameBytes } from '../bytes';
import {
  readArchive,
  writeArchive,
  type FileChanges,
  type Files,
} from './archive';
import { completeScenes } from './completeScenes';
import {
  LIVE,
  padMember,
  PATTERN_OF_MEMBER,
  patternMember,
  SCENES,
  SETTINGS,
} from './members/names';
import { patchPad } from './members/pad';
import { PAD_LAYOUT, PAD_SIZES } from './members/padLayout';
import { patchScenes } from './members/patchScenes';
import { encodePattern } from './members/pattern';
import { DEFAULT_SETTINGS, patchSettings } from './members/settings';
import type { ProjectFile } from './projectFile';
import { unsafe } from './refusals';

export interface WriteTarget extends Target {
  hasSongs: boolean;
}

interface Encoding {
  before: Project;
  after: Project;
  files: Files;
  target: WriteTarget;
  changes: FileChanges;
}

/** The long form always has a song position, and a unit without songs is sent none. */
function withStorableSong(
  edited: Project,
  before: Project,
  { hasSongs }: WriteTarget,
): Project {
  const isLongForm = before.song !== null;
  if (edited.song?.length && (hasSongs || isLongForm)) {
    return { ...edited, scenes: scenesOf(edited) };
  }
  return { ...edited, song: isLongForm ? [1] : null };
}

function newPadSize({ model, hasSongs }: WriteTarget): ByteCount {
  if (model === 'ep40') {
    return PAD_SIZES.ep40;
  }
  return hasSongs ? PAD_SIZES.usual : PAD_SIZES.old;
}

function changePads({ before, after, files, target, changes }: Encoding): void {
  const blank = PAD_LAYOUT.blank.subarray(0, newPadSize(target));
  for (const id of ALL_PADS) {
    const pad = padAt(after, id);
    if (!equal(pad, padAt(before, id))) {
      const name = padMember(id);
      changes.set(name, patchPad(files.get(name) ?? blank, pad, id));
    }
  }
}

function changePatterns(encoding: Encoding): void {
  const { before, after, files, target, changes } = encoding;
  const ids = Object.keys({ ...before.patterns, ...after.patterns });
  for (const id of ids as PatternId[]) {
    const pattern = after.patterns[id];
    const name = patternMember(id);
    if (PATTERN_OF_MEMBER.get(name) !== id) {
      throw unsafe(`There is no pattern ${id} on a sampler`);
    }
    if (!pattern) {
      changes.set(name, null);
    } else if (!equal(pattern, before.patterns[id])) {
      const stored = files.get(name);
      changes.set(name, encodePattern(stored, pattern, id, target.model));
    }
  }
}

function changeScenes({ before, after, files, changes }: Encoding): void {
  const parts = ['scenes', 'selectedScene', 'song'] as const;
  if (after.scenes.length === 0) {
    changes.set(SCENES, null);
  } else if (parts.some(part => !equal(after[part], before[part]))) {
    changes.set(SCENES, patchScenes(files.get(SCENES), after));
  }
}

function changeSettings({ after, files, changes }: Encoding): void {
  const stored = files.get(SETTINGS) ?? DEFAULT_SETTINGS;
  const patched = patchSettings(stored, after);
  if (!sameBytes(patched, stored)) {
    changes.set(SETTINGS, patched);
  }
}

function changeLiveLoops({ before, after, changes }: Encoding): void {
  if (!after.hasLiveLoops) {
    changes.set(LIVE, null);
  } else if (!before.hasLiveLoops) {
    throw unsafe('Padloft was asked to make loops start by themselves');
  }
}

/**
 * The original's bytes with only the edited values changed, and with what the checks
 * require of them. Throws `unsafeProject` for a value that cannot be stored.
 */
export function encodeProject(
  edited: Project,
  original: ProjectFile,
  target: WriteTarget,
): Uint8Array {
  const before = original.project;
  const storable = withStorableSong(edited, before, target);
  if (equal({ ...storable, sceneLabels: before.sceneLabels }, before)) {
    return original.bytes;
  }
  if (!equal(edited.effects, before.effects)) {
    throw unsafe('Padloft was asked to change the effect settings');
  }
  const archive = readArchive(original.bytes);
  const encoding: Encoding = {
    before,
    after: completeScenes(storable, before),
    files: archive.files,
    target,
    changes: new Map(),
  };
  changePads(encoding);
  changeSettings(encoding);
  changeScenes(encoding);
  changePatterns(encoding);
  changeLiveLoops(encoding);
  return writeArchive(archive, encoding.changes);
}
