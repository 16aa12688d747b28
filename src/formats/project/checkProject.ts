import { BLANK_PROJECT } from '../../music/blankProject';
import type { Target } from '../../music/models';
import { AppError, hasCode } from '../../types/errors';
import type { PatternId } from '../../types/ids';
import { END_MARK, MAX_ARCHIVE_SIZE, readArchive } from './archive';
import type { CheckedArchive } from './checkedArchive';
import { checkPads } from './checks/checkPads';
import { checkPatterns } from './checks/checkPatterns';
import { checkScenes } from './checks/checkScenes';
import { checkSettings } from './checks/checkSettings';
import type { Contents, Inspection } from './checks/inspection';
import { EFFECT, PHASER } from './members/effects';
import { checkField } from './members/fields';
import { EFFECTS } from './members/names';
import { decodeOutline } from './members/pattern';
import { decodeProject } from './projectFile';
import { unsafe } from './refusals';

interface CheckOptions {
  target: Target;
  /**
   * The archive that this one was encoded from, or the same bytes if the app changed nothing.
   * Without it, everything counts as set by the app.
   */
  original?: Uint8Array;
}

const NO_CONTENTS: Contents = {
  files: new Map(),
  project: BLANK_PROJECT,
  hasWholeEndMark: true,
};

function contentsOf(bytes: Uint8Array): Contents {
  try {
    const archive = readArchive(bytes);
    return {
      files: archive.files,
      hasWholeEndMark: archive.trailer.length >= END_MARK,
      project: decodeProject(archive, decodeOutline),
    };
  } catch (error) {
    if (hasCode(error, 'damagedProject')) {
      const message = `${error.message} Nothing was written.`;
      throw new AppError('unsafeProject', message, error.detail);
    }
    throw error;
  }
}

function inspect(
  bytes: Uint8Array,
  { target, original }: CheckOptions,
): Inspection {
  const contents = contentsOf(bytes);
  if (!original) {
    return { ...contents, target, original: NO_CONTENTS };
  }
  const source = original === bytes ? contents : contentsOf(original);
  return { ...contents, target, original: source };
}

function checkModelFeatures({ files, project, target }: Inspection): void {
  if (target.model === 'ep40') {
    return;
  }
  if (project.hasLiveLoops) {
    throw unsafe('Loops that start by themselves need an EP-40');
  }
  if (project.effects?.effect === PHASER) {
    throw unsafe('This project uses the phaser, which needs an EP-40');
  }
  // An effect that is out of range is decoded as none.
  const effects = files.get(EFFECTS);
  if (effects) {
    checkField(effects, EFFECT, 'The effect settings');
  }
}

function checkLiveLoops({ project, original }: Inspection): void {
  const { hasLiveLoops, patterns } = original.project;
  const added = (Object.keys(project.patterns) as PatternId[]).find(
    id => !(hasLiveLoops && patterns[id]),
  );
  if (project.hasLiveLoops && added) {
    throw unsafe(
      `Pattern ${added} is in a project whose loops start by themselves`,
    );
  }
}

/**
 * The gate for every project on its way to a unit or into an exported backup: a bad one reads
 * back perfectly and then crashes the unit. Throws `unsafeProject`.
 */
export function checkProject(
  bytes: Uint8Array,
  options: CheckOptions,
): CheckedArchive {
  if (bytes.length >= MAX_ARCHIVE_SIZE) {
    throw unsafe(
      'This project holds so much that it is over the limit of 1 MB',
    );
  }
  const inspection = inspect(bytes, options);
  if (!inspection.hasWholeEndMark) {
    throw unsafe('The end of this project is missing');
  }
  checkPatterns(inspection);
  checkModelFeatures(inspection);
  checkPads(inspection);
  checkScenes(inspection);
  checkSettings(inspection);
  checkLiveLoops(inspection);
  return { model: options.target.model, bytes } as CheckedArchive;
}

/** True if `bytes`, unchanged by the app, passes the checks for `target`. */
export function isSafeProject(bytes: Uint8Array, target: Target): boolean {
  try {
    checkProject(bytes, { target, original: bytes });
    return true;
  } catch (error) {
    if (hasCode(error, 'unsafeProject') || hasCode(error, 'damagedProject')) {
      return false;
    }
    throw error;
  }
}
