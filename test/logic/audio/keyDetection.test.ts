import { seededRandom } from '../../../bench/harness/random';
import { getReliableKey } from '../../../src/music/sampleEdit/soundKey';
import {
  createFloatAudio,
  createFloatSine,
} from '../../support/audio/floatAudio';
import { expectNear, sumSignals } from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';
import { synthesizeProgression } from '../../support/audio/synthetic/arrangements';
import { synthesizeDrumTrack } from '../../support/audio/synthetic/drums';
import { evaluateKeyDetection } from '../../support/audio/synthetic/evaluation';
import {
  drawTimbre,
  synthesizeNote,
  synthesizeVowel,
} from '../../support/audio/synthetic/notes';
import {
  createNoise,
  SYNTHESIS_RATE,
} from '../../support/audio/synthetic/signals';

function detectKey(samples) {
  return engine.detectKey({ sampleRate: SYNTHESIS_RATE, channels: [samples] });
}

function createPluck(pitch, seconds = 0.6) {
  const random = seededRandom(Math.round(pitch));
  return synthesizeNote(random, drawTimbre(random, 'plucked'), pitch, seconds);
}

describe('key', () => {
  test('is correct for 90 % of progressions that start or end on the tonic', async () => {
    const { correct } = await evaluateKeyDetection(
      'heldOut',
      'progressions',
      24,
      'anchored',
    );
    expect(correct).toBeGreaterThanOrEqual(0.9);
  });

  test('is correct for most progressions that do neither', async () => {
    const { correct } = await evaluateKeyDetection(
      'heldOut',
      'progressions',
      24,
      'unanchored',
    );
    expect(correct).toBeGreaterThanOrEqual(0.75);
  });

  test('is correct for most loops with sevenths, inversions and drums', async () => {
    const { correct } = await evaluateKeyDetection(
      'heldOut',
      'genre loops',
      24,
      'anchored',
    );
    expect(correct).toBeGreaterThanOrEqual(0.75);
  });

  test('has high confidence for a cadence', async () => {
    const chords = [
      [9, 0, 4],
      [2, 5, 9],
      [4, 8, 11],
      [9, 0, 4],
    ];
    const detected = await detectKey(
      synthesizeProgression(seededRandom(1), chords),
    );
    expect(detected).toMatchObject({ key: 9, mode: 'minor', pitch: null });
    expect(detected.confidence).toBeGreaterThan(0.75);
  });

  test.each([
    ['a chromatic scale', [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]],
    ['a whole-tone scale', [0, 2, 4, 6, 8, 10, 12]],
    ['a twelve-tone row of triads', [0, 4, 7, 2, 5, 9, 6, 10, 1, 8, 11, 3]],
  ])('is not stored for %s', async (_, semitones) => {
    const samples = semitones.flatMap(semitone => [
      ...createPluck(60 + semitone, 0.25),
    ]);
    expect(
      getReliableKey(await detectKey(Float32Array.from(samples))),
    ).toBeNull();
  });

  test('is not stored for noise', async () => {
    const detected = await detectKey(createNoise(seededRandom(1), 40000));
    expect(getReliableKey(detected)).toBeNull();
  });

  test.each([1, 2, 3])('has low confidence for drum loop %d', async seed => {
    const { samples } = synthesizeDrumTrack(seededRandom(seed), 2, 0.5);
    expect((await detectKey(samples)).confidence).toBeLessThan(0.3);
  });

  test.each([0, 0.0001, 0.5])(
    'has no confidence for %d s of silence',
    async seconds => {
      expect(
        await engine.detectKey(createFloatAudio(seconds, () => 0)),
      ).toMatchObject({ confidence: 0, pitch: null });
    },
  );
});

describe('pitch', () => {
  test.each([
    [24, 0],
    [33, 20],
    [45, -35],
    [60, 0],
    [69, 44],
    [79, 5],
    [88, -12],
    [96, 8],
    [103, 0],
  ])('of note %d at %d cents', async (rootNote, cents) => {
    const { key, pitch } = await detectKey(createPluck(rootNote + cents / 100));
    expect({ key, pitch }).toMatchObject({
      key: rootNote % 12,
      pitch: { rootNote },
    });
    expectNear(pitch.cents, cents, 2);
  });

  test.each([3000, 22050, 46875, 96000])(
    'of a 50 ms sine sampled at %d Hz',
    async sampleRate => {
      const { pitch } = await engine.detectKey(
        createFloatSine(440, 0.05, sampleRate),
      );
      expect(pitch).toEqual({ rootNote: 69, cents: 0, confidence: 1 });
    },
  );

  test('of a voice with vibrato', async () => {
    const { pitch } = await detectKey(
      synthesizeVowel(seededRandom(1), 57, 0.8),
    );
    expect(pitch.rootNote).toBe(57);
  });

  test.each([
    [
      'a major triad',
      () => sumSignals([60, 64, 67].map(pitch => createPluck(pitch))),
    ],
    ['a fifth', () => sumSignals([48, 55].map(pitch => createPluck(pitch)))],
    [
      'a melody',
      () =>
        Float32Array.from(
          [60, 62, 67].flatMap(pitch => [...createPluck(pitch, 0.3)]),
        ),
    ],
    ['noise', () => createNoise(seededRandom(1), 20000)],
    ['a drum loop', () => synthesizeDrumTrack(seededRandom(1), 2, 0.5).samples],
  ])('is null for %s', async (_, createSamples) => {
    expect((await detectKey(createSamples())).pitch).toBeNull();
  });
});
