import { padAt, padName } from '../../music/pads';
import type { Project } from '../../music/project';
import type { Score } from '../../music/score';
import { buildTimeline } from '../../music/timeline';
import type { BounceRecord, Stem } from '../../storage/BounceRecord';
import { idOfHome } from '../../storage/ProjectStore';
import { AppError } from '../../types/errors';
import type { PadId, Slot } from '../../types/ids';
import type { Context } from '../Context';
import { loadBounceScore } from './BounceRequest';

/** What differs between `score` and `project`, in the user's words. Null if a take of `pads` would fit. */
function describeMismatch(
  score: Score,
  project: Project,
  pads: readonly PadId[],
  getSoundName: (slot: Slot) => string | undefined,
): string | null {
  const { passage, project: expected, sounds } = score;
  if (project.tempo !== expected.tempo) {
    return 'The tempo';
  }
  if (
    buildTimeline(project, passage).length !==
    buildTimeline(expected, passage).length
  ) {
    return `The length of the ${passage.kind}`;
  }
  const changedPad = pads.find(id => {
    const { slot } = padAt(project, id);
    const expectedSlot = padAt(expected, id).slot;
    const name = getSoundName(slot);
    const isMovedSound = Boolean(name) && name === sounds[expectedSlot]?.name;
    return slot !== expectedSlot && !isMovedSound;
  });
  return changedPad ? `The sound on pad ${padName(changedPad)}` : null;
}

/** Rejects if the project has changed so that a take of `stem` would not line up with `record`, or would hold another sound. */
export async function requireMatchingProject(
  context: Context,
  record: BounceRecord,
  stem: Stem,
): Promise<void> {
  const { drafts, soundCache } = context;
  const { home, stagedEditCount, target } = record;
  if (!home) {
    return;
  }
  const score = await loadBounceScore(context, record);
  await drafts.load(idOfHome(home));
  const { stored, edits } = drafts.current(idOfHome(home)).draft;
  // Only a pad's stem is named after its sound.
  const pads = target === 'pads' ? stem.pads : [];
  const mismatch = describeMismatch(
    score,
    stored,
    pads,
    slot => soundCache.lastSeen(home.serial, slot)?.info.name,
  );
  if (mismatch) {
    const advice =
      stagedEditCount > 0 && edits.length > 0
        ? 'Commit your staged edits first'
        : 'Change it back';
    throw new AppError(
      'conflict',
      `${mismatch} in Project ${home.number} is not the one in this bounce, so the take would not match. ${advice}, or make a new bounce.`,
    );
  }
}
