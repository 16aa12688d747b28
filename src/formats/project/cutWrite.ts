import { sameBytes } from '../bytes';
import {
  readArchive,
  writeArchive,
  type FileChanges,
  type Files,
} from './archive';
import { holdsNoMusic } from './compareArchives';
import { PAD_OF_MEMBER, PATTERN_OF_MEMBER } from './members/names';

/** Three archives of one project, around a write that was never verified. */
interface UnverifiedWrite {
  stored: Uint8Array;
  intended: Uint8Array;
  /** Read from the unit afterwards, possibly after the user has worked on it. */
  found: Uint8Array;
}

interface CutWrite {
  /** At least one pad with a sound arrived before the cut. */
  hasIntactPad: boolean;
  /** `stored`, plus the members that were changed on the unit. It keeps its own patterns. */
  mergedArchive: Uint8Array;
}

function hasContent(files: Files, name: string, content: Uint8Array): boolean {
  const existing = files.get(name);
  return existing !== undefined && sameBytes(existing, content);
}

function hasMusic(files: Files, name: string): boolean {
  const content = files.get(name);
  return content !== undefined && !holdsNoMusic(name, content);
}

/** A unit fills in defaults for members that it lacks, but only a user empties a pattern. */
function isMissing(files: Files, name: string): boolean {
  return PATTERN_OF_MEMBER.has(name)
    ? !files.has(name)
    : !hasMusic(files, name);
}

/**
 * Returns null unless `write.found` has lost members to a cut. A cut removes the tail of the
 * archive, so a member missing ahead of an intact one was removed by the user.
 */
export function detectCutWrite(write: UnverifiedWrite): CutWrite | null {
  const storedArchive = readArchive(write.stored);
  const stored = storedArchive.files;
  const intended = readArchive(write.intended).files;
  const found = readArchive(write.found).files;

  function isIntact(name: string): boolean {
    const content = found.get(name);
    return (
      content !== undefined &&
      (hasContent(intended, name, content) || hasContent(stored, name, content))
    );
  }

  function isChangedOnUnit(name: string): boolean {
    if (PATTERN_OF_MEMBER.has(name)) {
      return !stored.has(name) && !intended.has(name);
    }
    return !isIntact(name) && !isMissing(found, name);
  }

  const sentNames = [...intended.keys()].filter(name =>
    hasMusic(intended, name),
  );
  const lastIntactIndex = sentNames.map(isIntact).lastIndexOf(true);
  const hasLostMember = sentNames
    .slice(lastIntactIndex + 1)
    .some(name => isMissing(found, name) && hasMusic(stored, name));
  if (!hasLostMember) {
    return null;
  }
  const changes: FileChanges = new Map(
    [...found].filter(([name]) => isChangedOnUnit(name)),
  );
  return {
    hasIntactPad: sentNames.some(
      name => PAD_OF_MEMBER.has(name) && isIntact(name),
    ),
    mergedArchive: writeArchive(storedArchive, changes),
  };
}
