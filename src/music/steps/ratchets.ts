import type { Ticks } from '../../types/units';
import type { Note } from '../project';
import { TICKS_PER_STEP } from '../time';

// The format has no ratchet field: a ratchet is 2 to 4 evenly spaced notes within one step.
export const MAX_RATCHET = 4;

/** A single note, or the hits of one ratchet in tick order. */
export type Voice = readonly Note[];

export function getHitSpacing(hitCount: number): Ticks {
  return TICKS_PER_STEP / hitCount;
}

function getHitTicks(firstTick: Ticks, hitCount: number): Ticks[] {
  return Array.from(
    { length: hitCount },
    (_, index) => firstTick + index * getHitSpacing(hitCount),
  );
}

/** The longest voice that starts with the first of `notes`. */
function findFirstVoice(notes: readonly Note[]): Voice {
  const [first] = notes;
  const candidates = notes.filter(note => note.pitch === first.pitch);
  const maxHitCount = Math.min(MAX_RATCHET, candidates.length);
  for (let hitCount = maxHitCount; hitCount > 1; hitCount--) {
    const hits = getHitTicks(first.tick, hitCount).map(tick =>
      candidates.find(note => note.tick === tick),
    );
    if (hits.every(hit => hit !== undefined)) {
      return hits;
    }
  }
  return [first];
}

/** Partitions `notes`, which are one pad's notes within one step in tick order. */
export function groupIntoVoices(notes: readonly Note[]): Voice[] {
  const voices: Voice[] = [];
  let remaining = notes;
  while (remaining.length > 0) {
    const voice = findFirstVoice(remaining);
    voices.push(voice);
    remaining = remaining.filter(note => !voice.includes(note));
  }
  return voices;
}

/** Repeats `note` within `step`. Its tick is kept unless a hit would then fall outside the step. */
export function buildRatchet(
  note: Note,
  step: number,
  hitCount: number,
): Voice {
  const stepTick = step * TICKS_PER_STEP;
  const spacing = getHitSpacing(hitCount);
  const fitsInStep = note.tick >= stepTick && note.tick < stepTick + spacing;
  const ticks = getHitTicks(fitsInStep ? note.tick : stepTick, hitCount);
  return ticks.map((tick, index) => ({
    ...note,
    tick,
    length: spacing,
    spare: index === 0 ? note.spare : 0,
  }));
}
