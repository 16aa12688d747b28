import equal from 'fast-deep-equal';
import { BLANK_PROJECT, scenesOf } from '../../music/blankProject';
import { hasCode } from '../../types/errors';
import { sameBytes } from '../bytes';
import { MAX_ARCHIVE_SIZE, readArchive } from './archive';
import { decodeEffects } from './members/effects';
import { bytesOf } from './members/fields';
import {
  EFFECTS,
  LIVE,
  PAD_OF_MEMBER,
  PATTERN_OF_MEMBER,
  SCENES,
  SETTINGS,
} from './members/names';
import { PAD_FIELDS, PAD_LAYOUT, PAD_SIZES } from './members/padLayout';
import { splitPattern } from './members/pattern';
import { decodeScenes } from './members/scenes';
import { decodeSettings, DEFAULT_SETTINGS } from './members/settings';
import type { ProjectFile } from './projectFile';

function unlessDamaged<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch (error) {
    if (hasCode(error, 'damagedProject')) {
      return null;
    }
    throw error;
  }
}

function startsWith(bytes: Uint8Array, start: Uint8Array): boolean {
  return sameBytes(bytes.subarray(0, start.length), start);
}

/** What a unit puts in for a pad that it was not sent. An EP-40's last two bytes vary. */
function isFilledInPad(name: string, stored: Uint8Array): boolean {
  return (
    PAD_OF_MEMBER.has(name) &&
    stored.length >= PAD_SIZES.old &&
    startsWith(PAD_LAYOUT.blank, stored.subarray(0, PAD_SIZES.usual))
  );
}

function isSameMember(
  name: string,
  a: Uint8Array | undefined,
  b: Uint8Array | undefined,
): boolean {
  if (a && b) {
    return sameBytes(a, b);
  }
  return [a, b].every(stored => !stored || isFilledInPad(name, stored));
}

/** Whether a unit could have saved this for a project in which nobody made anything. */
export function holdsNoMusic(name: string, stored: Uint8Array): boolean {
  if (PAD_OF_MEMBER.has(name)) {
    return !bytesOf(stored, PAD_FIELDS.slot).some(Boolean);
  }
  const pattern = PATTERN_OF_MEMBER.get(name);
  if (pattern) {
    return splitPattern(stored, pattern).header.length === stored.length;
  }
  switch (name) {
    case SETTINGS:
      return equal(decodeSettings(stored), decodeSettings(DEFAULT_SETTINGS));
    case SCENES: {
      const { scenes, song } = decodeScenes(stored);
      return equal(scenes, scenesOf(BLANK_PROJECT)) && (song ?? []).length < 2;
    }
    case EFFECTS:
      return decodeEffects(stored).effect === 0;
    case LIVE:
      return !stored.some(Boolean);
    default:
      return false;
  }
}

/**
 * The names of the files that differ, sorted. Order, headers and folders do not count, and a
 * missing pad equals a blank one. Throws `damagedProject`.
 */
export function differingMembers(a: Uint8Array, b: Uint8Array): string[] {
  const first = readArchive(a).files;
  const second = readArchive(b).files;
  const names = new Set([...first.keys(), ...second.keys()]);
  return [...names]
    .filter(name => !isSameMember(name, first.get(name), second.get(name)))
    .sort();
}

export function holdsSameProject(a: Uint8Array, b: Uint8Array): boolean {
  return unlessDamaged(() => differingMembers(a, b))?.length === 0;
}

/** Whether `found` could be what a cut write of `intended` left, with no other music in it. */
export function isRemnantOf(found: Uint8Array, intended: Uint8Array): boolean {
  // Too large to open is not the same as broken, and is more than was ever sent.
  if (found.length >= MAX_ARCHIVE_SIZE) {
    return false;
  }
  const sentFiles = readArchive(intended).files;
  const foundFiles = unlessDamaged(() => readArchive(found).files) ?? [];
  return [...foundFiles].every(([name, stored]) => {
    const sent = sentFiles.get(name);
    if (sent && startsWith(sent, stored)) {
      return true;
    }
    // No cut leaves a well-formed empty pattern in place of ours: someone cleared it.
    const replacesPattern = sent !== undefined && PATTERN_OF_MEMBER.has(name);
    return !replacesPattern && unlessDamaged(() => holdsNoMusic(name, stored));
  });
}

/** No sound on a pad, nothing recorded, and scenes and settings as a unit starts them. */
export function isEmptyProject({ bytes }: ProjectFile): boolean {
  const { files } = readArchive(bytes);
  return [...files].every(([name, stored]) => holdsNoMusic(name, stored));
}

/** A unit that holds such a project has songs, whatever its firmware is called. */
export function holdsSong({ project }: ProjectFile): boolean {
  return project.song !== null;
}
