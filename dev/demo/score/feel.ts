import type { Ticks } from '../../../src/types/units';
import { seededRandom } from '../../sampler/seededRandom';
import type { Lane, ScoredNote } from './steps';

const SIXTEENTH: Ticks = 24;
const LATEST_TOUCH: Ticks = 6;
const VELOCITY_SPREAD = 16;

/** Keeps the note's end where it was, so that it never runs into the next. */
function delayed(note: ScoredNote, delay: Ticks): ScoredNote {
  return note.isRatchet
    ? note
    : { ...note, tick: note.tick + delay, length: note.length - delay };
}

export function swung(note: ScoredNote, swing: Ticks): ScoredNote {
  const isOffbeat = note.tick % (2 * SIXTEENTH) === SIXTEENTH;
  return isOffbeat ? delayed(note, swing) : note;
}

/** As if played by hand: a little behind the beat, and never twice with the same force. */
export function played(lane: Lane): Lane {
  return (barLength, bars) => {
    const notes = lane(barLength, bars);
    const random = seededRandom(notes.length);
    return notes.map(note => ({
      ...delayed(note, Math.round(random() * LATEST_TOUCH)),
      velocity: note.velocity - Math.round(random() * VELOCITY_SPREAD),
    }));
  };
}
