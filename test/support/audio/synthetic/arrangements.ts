import type { Random } from '../../../../bench/harness/random';
import type { StemName } from '../../../../src/music/processing/analysis';
import { sumSignals } from '../measure';
import { synthesizeDrumTrack } from './drums';
import { getPitchInOctave } from './harmony';
import {
  drawTimbre,
  synthesizeNote,
  synthesizeVowel,
  type Timbre,
} from './notes';
import {
  addSignal,
  convertToFrames,
  createNoise,
  drawUniform,
  scaleToLevel,
} from './signals';

const ENVELOPES = ['plucked', 'sustained'] as const;

export interface Arrangement<Chord = number[]> {
  random: Random;
  chords: Chord[];
  chordSeconds: number;
  /** The offset from concert pitch, in semitones. */
  tuning: number;
}

export function drawArrangement<Chord>(
  random: Random,
  chords: Chord[],
): Arrangement<Chord> {
  return {
    random,
    chords,
    chordSeconds: drawUniform(random, 0.85, 1.5),
    tuning: drawUniform(random, -0.3, 0.3),
  };
}

/** Divides each chord into `notesPerChord` equal notes. */
export function synthesizeTrack<Chord>(
  { chords, chordSeconds }: Arrangement<Chord>,
  notesPerChord: number,
  synthesize: (chord: Chord, seconds: number) => Float32Array,
) {
  const samples = new Float32Array(
    convertToFrames(chords.length * chordSeconds),
  );
  const noteSeconds = chordSeconds / notesPerChord;
  for (let index = 0; index < chords.length * notesPerChord; index++) {
    const chord = chords[Math.floor(index / notesPerChord)];
    addSignal(
      samples,
      synthesize(chord, noteSeconds),
      convertToFrames(index * noteSeconds),
    );
  }
  return samples;
}

function synthesizeChords(
  arrangement: Arrangement,
  timbre: Timbre,
  lowestPitch: number,
  notesPerChord: number,
) {
  const { random, tuning } = arrangement;
  return synthesizeTrack(arrangement, notesPerChord, (chord, seconds) =>
    sumSignals(
      chord.map(pitchClass => {
        const pitch =
          getPitchInOctave(pitchClass, lowestPitch) +
          tuning +
          drawUniform(random, -0.06, 0.06);
        return synthesizeNote(random, timbre, pitch, seconds);
      }),
    ),
  );
}

function synthesizeBass(arrangement: Arrangement) {
  const { random, tuning } = arrangement;
  const timbre = {
    ...drawTimbre(random, random.pick(ENVELOPES)),
    rollOff: drawUniform(random, 1.2, 2.5),
  };
  const lowestPitch = random.integer(28, 36);
  return synthesizeTrack(
    arrangement,
    random.pick([1, 2, 4]),
    ([root], seconds) =>
      synthesizeNote(
        random,
        timbre,
        getPitchInOctave(root, lowestPitch) + tuning,
        0.95 * seconds,
      ),
  );
}

function synthesizeVocals(arrangement: Arrangement) {
  const { random, tuning } = arrangement;
  const lowestPitch = random.integer(52, 66);
  return synthesizeTrack(
    arrangement,
    random.pick([1, 2, 3]),
    (chord, seconds) =>
      synthesizeVowel(
        random,
        getPitchInOctave(random.pick(chord), lowestPitch) + tuning,
        seconds * drawUniform(random, 0.7, 1),
      ),
  );
}

export function synthesizeDrums({
  random,
  chords,
  chordSeconds,
}: Arrangement<unknown>) {
  return synthesizeDrumTrack(
    random,
    chords.length * chordSeconds,
    chordSeconds / 2,
  ).samples;
}

/** Mono chords over noise. Bass, vocals and drums are each present half of the time. */
export function synthesizeProgression(random: Random, chords: number[][]) {
  const arrangement = drawArrangement(random, chords);
  const timbre = drawTimbre(random, random.pick(ENVELOPES));
  const chordTrack = synthesizeChords(
    arrangement,
    timbre,
    random.integer(48, 64),
    random.integer(1, 2),
  );
  const accompaniment = [synthesizeBass, synthesizeVocals, synthesizeDrums]
    .filter(() => random.next() < 0.5)
    .map(synthesize =>
      scaleToLevel(synthesize(arrangement), drawUniform(random, -6, 2)),
    );
  const noise = scaleToLevel(createNoise(random, chordTrack.length), -30);
  return sumSignals([scaleToLevel(chordTrack, 0), noise, ...accompaniment]);
}

/** Stereo stems within 3 dB of a common level: centred drums, bass and vocals, a panned guitar and a wide pad. */
export function synthesizeStems(
  random: Random,
  chords: number[][],
): Record<StemName, Float32Array[]> {
  const arrangement = drawArrangement(random, chords);

  function panTrack(samples: Float32Array, pan: number) {
    const scaled = scaleToLevel(samples, drawUniform(random, -3, 3));
    const angle = (Math.PI / 4) * (pan + 1);
    return [Math.cos(angle), Math.sin(angle)]
      .map(gain => Math.SQRT2 * gain)
      .map(gain => scaled.map(sample => sample * gain));
  }

  const guitar = synthesizeChords(
    arrangement,
    drawTimbre(random, 'plucked'),
    random.integer(45, 60),
    random.integer(1, 3),
  );
  const padTimbre = drawTimbre(random, 'sustained');
  const padPitch = random.integer(55, 70);
  const padLevel = drawUniform(random, -3, 0);
  return {
    drums: panTrack(
      synthesizeDrums(arrangement),
      drawUniform(random, -0.1, 0.1),
    ),
    bass: panTrack(synthesizeBass(arrangement), 0),
    vocals: panTrack(
      synthesizeVocals(arrangement),
      drawUniform(random, -0.08, 0.08),
    ),
    guitar: panTrack(
      guitar,
      random.pick([-1, 1]) * drawUniform(random, 0.3, 0.9),
    ),
    other: [0, 1].map(() =>
      scaleToLevel(
        synthesizeChords(arrangement, padTimbre, padPitch, 1),
        padLevel,
      ),
    ),
  };
}
