import type { Bars, MidiPitch, Ticks } from '../../../src/types/units';

export interface ScoredNote {
  tick: Ticks;
  length: Ticks;
  velocity: number;
  /** The pad's root if left out. */
  pitch?: MidiPitch;
  /** Swing and a player's looseness leave it alone. */
  isRatchet?: boolean;
}

/** One pad's part. It repeats to fill the pattern. */
export type Lane = (barLength: Ticks, bars: Bars) => ScoredNote[];

interface Step {
  sign: string;
  tick: Ticks;
  length: Ticks;
}

const HIT_VELOCITIES: Record<string, number> = {
  X: 122,
  x: 96,
  o: 64,
  '-': 36,
};
const NOTE_VELOCITIES: Record<string, number> = { '!': 116, '?': 62 };
const PLAIN_VELOCITY = 92;
const LETTERS = 'C.D.EF.G.A.B';

/** Bars are parted by `|`, and the steps of a bar share it equally. */
function stepsOf(
  text: string,
  signPattern: RegExp,
  barLength: Ticks,
  bars: Bars,
): Step[] {
  const written = text.split('|');
  return Array.from({ length: bars }).flatMap((_, bar) => {
    const barText = written[bar % written.length];
    const signs = barText.match(signPattern) ?? [];
    const length = barLength / signs.length;
    if (length % 24 !== 0) {
      throw new Error(`"${barText}" does not fill a bar with sixteenths.`);
    }
    const start = bar * barLength;
    return signs.map((sign, at) => ({
      sign,
      tick: start + at * length,
      length,
    }));
  });
}

function hitsOf({ sign, tick, length }: Step): ScoredNote[] {
  if (sign in HIT_VELOCITIES) {
    return [{ tick, length, velocity: HIT_VELOCITIES[sign] }];
  }
  const count = sign === '.' ? 0 : Number(sign);
  return Array.from({ length: count }, (_, hit) => ({
    tick: tick + (hit * length) / count,
    length: length / count,
    velocity: HIT_VELOCITIES.o,
    isRatchet: true,
  }));
}

/** A character a step: `X`, `x`, `o` and `-` from loud to faint, `2` to `4` a ratchet, `.` a rest. */
export function beat(text: string): Lane {
  return (barLength, bars) =>
    stepsOf(text, /\S/g, barLength, bars).flatMap(hitsOf);
}

function pitchOf(name: string): MidiPitch {
  const match = /^([A-G])(#?)(b?)(\d)[!?]?$/.exec(name);
  if (!match) {
    throw new Error(`"${name}" is not a note.`);
  }
  const [, letter, sharp, flat, octave] = match;
  const semitone = LETTERS.indexOf(letter) + sharp.length - flat.length;
  return 12 * (Number(octave) + 1) + semitone;
}

/** A word a step: `C4`, or a chord `C4+Eb4`, then `!` for loud or `?` for soft. `_` holds, `.` rests. */
export function tune(text: string): Lane {
  return (barLength, bars) => {
    const notes: ScoredNote[] = [];
    let sounding: ScoredNote[] = [];
    for (const { sign, tick, length } of stepsOf(
      text,
      /\S+/g,
      barLength,
      bars,
    )) {
      if (sign === '_') {
        sounding.forEach(note => (note.length += length));
        continue;
      }
      const velocity = NOTE_VELOCITIES[sign.slice(-1)] ?? PLAIN_VELOCITY;
      const pitches = sign === '.' ? [] : sign.split('+').map(pitchOf);
      sounding = pitches.map(pitch => ({ tick, length, velocity, pitch }));
      notes.push(...sounding);
    }
    return notes;
  };
}
