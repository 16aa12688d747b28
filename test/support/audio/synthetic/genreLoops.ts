import type { Random } from '../../../../bench/harness/random';
import { sumSignals } from '../measure';
import {
  drawArrangement,
  synthesizeDrums,
  synthesizeTrack,
  type Arrangement,
} from './arrangements';
import type { Chord } from './genreProgressions';
import { getPitchInOctave } from './harmony';
import { drawTimbre, synthesizeNote, synthesizeVowel } from './notes';
import {
  addSignal,
  convertToFrames,
  createNoise,
  drawUniform,
  scaleToLevel,
} from './signals';

interface Instrument {
  envelope: 'plucked' | 'sustained';
  rollOff: number;
  /** Each oscillator's offset from the note in semitones, and its gain. */
  oscillators: [offset: number, gain: number][];
}

const INSTRUMENTS: Record<string, Instrument> = {
  organ: {
    envelope: 'sustained',
    rollOff: 4,
    oscillators: [
      [0, 1],
      [12, 0.8],
      [19, 0.8],
      [24, 0.4],
    ],
  },
  detunedSaws: {
    envelope: 'sustained',
    rollOff: 1,
    oscillators: [
      [-0.12, 1],
      [0.12, 1],
    ],
  },
  electricPiano: {
    envelope: 'plucked',
    rollOff: 2.5,
    oscillators: [
      [0, 1],
      [31.8, 0.15],
    ],
  },
  clavinet: { envelope: 'plucked', rollOff: 0.4, oscillators: [[0, 1]] },
};

/** Open voicings over two octaves. */
function synthesizeKeys(arrangement: Arrangement<Chord>) {
  const { random, tuning } = arrangement;
  const { envelope, rollOff, oscillators } = random.pick(
    Object.values(INSTRUMENTS),
  );
  const timbre = { ...drawTimbre(random, envelope), rollOff };
  const lowestPitch = random.integer(46, 58);
  return synthesizeTrack(
    arrangement,
    random.integer(1, 3),
    ({ tones }, seconds) => {
      const samples = new Float32Array(convertToFrames(seconds));
      for (const tone of tones) {
        const pitch =
          getPitchInOctave(tone, lowestPitch) + random.pick([0, 12]) + tuning;
        for (const [offset, gain] of oscillators) {
          addSignal(
            samples,
            synthesizeNote(random, timbre, pitch + offset, seconds),
            0,
            gain,
          );
        }
      }
      return samples;
    },
  );
}

/** A quarter of the notes are any chord tone instead of the bass note. */
function synthesizeBassLine(arrangement: Arrangement<Chord>) {
  const { random, tuning } = arrangement;
  const timbre = {
    ...drawTimbre(random, 'plucked'),
    rollOff: drawUniform(random, 1, 4),
  };
  const lowestPitch = random.integer(28, 38);
  return synthesizeTrack(
    arrangement,
    random.pick([2, 4]),
    ({ tones, bass }, seconds) => {
      const tone = random.next() < 0.25 ? random.pick(tones) : bass;
      const pitch = getPitchInOctave(tone, lowestPitch) + tuning;
      return synthesizeNote(random, timbre, pitch, 0.9 * seconds);
    },
  );
}

/** A third of the notes come from any chord of the progression, so some are non-chord tones. */
function synthesizeMelody(arrangement: Arrangement<Chord>) {
  const { random, chords, tuning } = arrangement;
  const lowestPitch = random.integer(55, 67);
  return synthesizeTrack(
    arrangement,
    random.integer(2, 4),
    (chord, seconds) => {
      const { tones } = random.next() < 1 / 3 ? random.pick(chords) : chord;
      const pitch = getPitchInOctave(random.pick(tones), lowestPitch) + tuning;
      return synthesizeVowel(random, pitch, 0.85 * seconds);
    },
  );
}

/** Mono keys, bass and drums over noise. A melody is present half of the time. */
export function synthesizeGenreLoop(random: Random, chords: Chord[]) {
  const arrangement = drawArrangement(random, chords);
  const keys = synthesizeKeys(arrangement);
  const tracks = [
    scaleToLevel(keys, 0),
    scaleToLevel(synthesizeBassLine(arrangement), drawUniform(random, -4, 4)),
    scaleToLevel(synthesizeDrums(arrangement), drawUniform(random, -3, 6)),
    scaleToLevel(createNoise(random, keys.length), -24),
  ];
  if (random.next() < 0.5) {
    tracks.push(
      scaleToLevel(synthesizeMelody(arrangement), drawUniform(random, -6, 2)),
    );
  }
  return sumSignals(tracks);
}
