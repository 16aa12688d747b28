import { padAt, padName } from '../../music/pads';
import type { Project } from '../../music/project';
import type { Score } from '../../music/score';
import { buildTimeline } from '../../music/timeline';
import type { BounceRecord, Stem } from '../../storage/BounceRecord';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { AppError } from '../../types/errors';
import type { PadId, Slot } from '../../types/ids';
import type { Bpm } from '../../types/units';
import type { CoreContext } from '../CoreContext';
import { loadBounceScore } from './BounceRequest';

/** Allows for the jitter in a tempo that is measured from clock pulses. */
const CLOCK_TOLERANCE: Bpm = 0.5;

export type MatchContext = Pick<
  CoreContext,
  'clockFollower' | 'content' | 'drafts' | 'soundCache'
>;

/** A unit reports no change of tempo, so `clockTempo` overrides a `storedTempo` that it contradicts. */
function hasExpectedTempo(
  expectedTempo: Bpm,
  storedTempo: Bpm,
  clockTempo: Bpm | null,
): boolean {
  if (
    clockTempo === null ||
    Math.abs(clockTempo - storedTempo) <= CLOCK_TOLERANCE
  ) {
    return storedTempo === expectedTempo;
  }
  return Math.abs(clockTempo - expectedTempo) <= CLOCK_TOLERANCE;
}

/** What differs between `score` and `project`, in the user's words. Null if a take of `pads` would fit. */
function describeMismatch(
  score: Score,
  project: Project,
  clockTempo: Bpm | null,
  pads: readonly PadId[],
  getSoundName: (slot: Slot) => string | undefined,
): string | null {
  const { passage, project: expected, sounds } = score;
  if (!hasExpectedTempo(expected.tempo, project.tempo, clockTempo)) {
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

/** Rejects if the open project at `home` has changed so that a take of `stem` would not line up with `record`, or would hold another sound. */
export async function requireMatchingProject(
  context: MatchContext,
  home: ProjectHome,
  record: BounceRecord,
  stem: Stem,
): Promise<void> {
  const { clockFollower, drafts, soundCache } = context;
  const { stagedEditCount, target } = record;
  const score = await loadBounceScore(context, record);
  await drafts.load(idOfHome(home));
  const { stored, edits } = drafts.current(idOfHome(home)).draft;
  // Only a pad's stem is named after its sound.
  const pads = target === 'pads' ? stem.pads : [];
  const mismatch = describeMismatch(
    score,
    stored,
    clockFollower.getStatus().tempo,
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
      `${mismatch} in Project ${home.number} is not the one in this bounce, so the take would not match. ${advice}, or refresh the project and make a new bounce.`,
    );
  }
}
