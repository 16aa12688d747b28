import { BLANK_PROJECT } from '../../music/blankProject';
import { byGroup } from '../../music/groups';
import { BLANK_PAD, PAD_NUMBERS } from '../../music/pads';
import type { Pad, Pattern, Project } from '../../music/project';
import type { PadId, PatternId } from '../../types/ids';
import {
  archiveOfFolders,
  readArchive,
  type Archive,
  type Files,
} from './archive';
import { decodeEffects } from './members/effects';
import {
  EFFECTS,
  FOLDERS,
  isKnownMember,
  LIVE,
  padMember,
  PATTERN_OF_MEMBER,
  SCENES,
  SETTINGS,
} from './members/names';
import { decodePad } from './members/pad';
import { decodePattern } from './members/pattern';
import { decodeScenes } from './members/scenes';
import { decodeSettings } from './members/settings';
import { damaged } from './refusals';

/** A project with the bytes that it was read from, which hold all that the model leaves out. */
export interface ProjectFile {
  bytes: Uint8Array;
  project: Project;
}

type PatternReader = (stored: Uint8Array, id: PatternId) => Pattern;

function padIn(files: Files, id: PadId): Pad {
  const stored = files.get(padMember(id));
  return stored ? decodePad(stored, id) : BLANK_PAD;
}

function patternsIn(
  files: Files,
  readPattern: PatternReader,
): Project['patterns'] {
  const patterns: Partial<Record<PatternId, Pattern>> = {};
  for (const [name, stored] of files) {
    const id = PATTERN_OF_MEMBER.get(name);
    if (id) {
      patterns[id] = readPattern(stored, id);
    }
  }
  return patterns;
}

export function decodeProject(
  { members, files }: Archive,
  readPattern: PatternReader,
): Project {
  if (members.length > 0 && !members.some(({ name }) => isKnownMember(name))) {
    throw damaged('It holds no pads, patterns or scenes');
  }
  const nonFile = members.find(
    ({ name, kind }) =>
      kind !== 'file' && isKnownMember(name) && !FOLDERS.includes(name),
  );
  if (nonFile) {
    throw damaged('Part of it cannot be read', `${nonFile.name} is not a file`);
  }
  const settings = files.get(SETTINGS);
  const scenes = files.get(SCENES);
  const effects = files.get(EFFECTS);
  return {
    ...BLANK_PROJECT,
    ...(settings && decodeSettings(settings)),
    ...(scenes && decodeScenes(scenes)),
    effects: effects ? decodeEffects(effects) : null,
    pads: byGroup(group =>
      PAD_NUMBERS.map(pad => padIn(files, { group, pad })),
    ),
    patterns: patternsIn(files, readPattern),
    hasLiveLoops: files.has(LIVE),
  };
}

/** Throws `damagedProject`. A project that opens may still fail the checks before a write. */
export function openProject(bytes: Uint8Array): ProjectFile {
  return { bytes, project: decodeProject(readArchive(bytes), decodePattern) };
}

/** What an unused project slot holds. */
export function blankProjectFile(): ProjectFile {
  return { bytes: archiveOfFolders(FOLDERS), project: BLANK_PROJECT };
}
