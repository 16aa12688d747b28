import { seededRandom } from '../../../bench/harness/random';
import {
  computeChroma,
  type ChromaWindow,
} from '../../../drivers/audio/analysis/chroma';
import { rankKeys } from '../../../drivers/audio/analysis/rankKeys';
import { recognizeChords } from '../../../drivers/audio/analysis/recognizeChords';
import { getTriadIndex } from '../../../drivers/audio/analysis/triads';
import { finishSteps } from '../../../src/types/steps';
import { createFloatAudio } from '../../support/audio/floatAudio';

const C_MAJOR = [0, 4, 7];
const D_MINOR = [2, 5, 9];
const E_MAJOR = [4, 8, 11];
const F_MAJOR = [5, 9, 0];
const G_MAJOR = [7, 11, 2];
const A_MINOR = [9, 0, 4];
const B_DIMINISHED = [11, 2, 5];

function countPitchClasses(tones: number[]) {
  return Array.from(
    { length: 12 },
    (_, pitchClass) => tones.filter(tone => tone === pitchClass).length,
  );
}

function createWindow(chord: number[], bassTones: number[] = []): ChromaWindow {
  return {
    weights: countPitchClasses(chord),
    bassWeights: countPitchClasses(bassTones),
  };
}

function createWindows(chord: number[], windowCount = 10) {
  return new Array<ChromaWindow>(windowCount).fill(createWindow(chord));
}

function recognizeTriads(windows: ChromaWindow[]) {
  return finishSteps(recognizeChords(windows)).map(({ triad }) => triad);
}

function findBestKey(progression: number[][]) {
  const chords = finishSteps(
    recognizeChords(progression.flatMap(chord => createWindows(chord))),
  );
  return finishSteps(
    rankKeys(countPitchClasses(progression.flat()), chords),
  )[0];
}

describe('computeChroma', () => {
  test.each([
    [3, 4],
    [5, 1],
  ])(
    'does not count harmonic %d of an A as pitch class %d',
    (harmonic, pitchClass) => {
      const audio = createFloatAudio(2, time => {
        const phase = 2 * Math.PI * 220 * time;
        return Math.sin(phase) + Math.sin(harmonic * phase) / harmonic ** 1.5;
      });
      const { overall } = finishSteps(computeChroma(audio));
      expect(overall[pitchClass]).toBeLessThan(0.01 * overall[9]);
    },
  );

  test('counts an A2 as bass, but not an E4', () => {
    const audio = createFloatAudio(
      2,
      time =>
        Math.sin(2 * Math.PI * 110 * time) + Math.sin(2 * Math.PI * 330 * time),
    );
    const { bassWeights } = finishSteps(computeChroma(audio)).windows[10];
    expect(bassWeights[4]).toBeLessThan(0.01 * bassWeights[9]);
  });
});

describe('recognizeChords', () => {
  test('returns one segment per chord', () => {
    const windows = [C_MAJOR, A_MINOR, B_DIMINISHED].flatMap(chord =>
      createWindows(chord),
    );
    expect(recognizeTriads(windows)).toEqual([
      getTriadIndex(0, 'major'),
      getTriadIndex(9, 'minor'),
      getTriadIndex(11, 'diminished'),
    ]);
  });

  test('ignores a change that lasts one window', () => {
    const windows = [
      ...createWindows(C_MAJOR),
      ...createWindows(D_MINOR, 1),
      ...createWindows(C_MAJOR),
    ];
    expect(recognizeTriads(windows)).toEqual([getTriadIndex(0, 'major')]);
  });

  test.each([
    ['C7', [0, 4, 7, 10], 'major'],
    ['Cmaj7', [0, 4, 7, 11], 'major'],
    ['Cm7', [0, 3, 7, 10], 'minor'],
    ['Cm7b5', [0, 3, 6, 10], 'diminished'],
  ] as const)(
    'reduces %s in root position to its triad',
    (_, chord, quality) => {
      expect(recognizeTriads([createWindow([...chord], [0])])).toEqual([
        getTriadIndex(0, quality),
      ]);
    },
  );

  test.each([
    ['C6', 0, 'major'],
    ['Am7', 9, 'minor'],
  ] as const)('recognizes %s by its bass note', (_, root, quality) => {
    expect(recognizeTriads([createWindow([0, 4, 7, 9], [root])])).toEqual([
      getTriadIndex(root, quality),
    ]);
  });
});

describe('rankKeys', () => {
  test('gives a single chord its own key', () => {
    expect(findBestKey([D_MINOR])).toMatchObject({ key: 2, mode: 'minor' });
  });

  test('gives a single dominant seventh chord its own key', () => {
    expect(findBestKey([[...G_MAJOR, 5]])).toMatchObject({
      key: 7,
      mode: 'major',
    });
  });

  test('finds a tonic that neither starts nor ends the loop', () => {
    expect(findBestKey([F_MAJOR, G_MAJOR, C_MAJOR, F_MAJOR])).toMatchObject({
      key: 0,
      mode: 'major',
    });
  });

  test('gives a Dorian vamp the key of its opening chord', () => {
    expect(findBestKey([D_MINOR, G_MAJOR])).toMatchObject({
      key: 2,
      mode: 'minor',
    });
  });

  test('prefers the relative key whose tonic chord lasts longer', () => {
    expect(
      findBestKey([F_MAJOR, C_MAJOR, G_MAJOR, A_MINOR, A_MINOR, A_MINOR]),
    ).toMatchObject({ key: 9, mode: 'minor' });
  });

  test('takes a major seventh chord as the tonic of a vamp', () => {
    const dMinor7 = [...D_MINOR, 0];
    const cMajor7 = [...C_MAJOR, 11];
    expect(findBestKey([dMinor7, cMajor7])).toMatchObject({
      key: 0,
      mode: 'major',
    });
  });

  test('is more certain of a cadence than of its chords in reverse order', () => {
    const cadence = findBestKey([C_MAJOR, D_MINOR, G_MAJOR]);
    const reversed = findBestKey([C_MAJOR, G_MAJOR, D_MINOR]);
    expect(cadence.probability).toBeGreaterThan(reversed.probability);
  });

  test('is uncertain of a loop that fits two relative keys', () => {
    expect(
      findBestKey([A_MINOR, F_MAJOR, C_MAJOR, G_MAJOR]).probability,
    ).toBeLessThan(0.7);
  });

  test('is no more certain when a loop repeats', () => {
    const loop = [D_MINOR, G_MAJOR, C_MAJOR];
    expect(findBestKey([...loop, ...loop]).probability).toBeCloseTo(
      findBestKey(loop).probability,
    );
  });

  test.each([1, 2, 3, 4, 5])(
    'transposes the key with random progression %d',
    seed => {
      const random = seededRandom(seed);
      const progression = Array.from({ length: 5 }, () =>
        random.pick([C_MAJOR, D_MINOR, E_MAJOR, F_MAJOR, G_MAJOR, A_MINOR]),
      );
      const semitones = random.integer(1, 11);
      const transposed = progression.map(chord =>
        chord.map(tone => (tone + semitones) % 12),
      );
      const { key, mode } = findBestKey(progression);
      expect(findBestKey(transposed)).toMatchObject({
        key: (key + semitones) % 12,
        mode,
      });
    },
  );
});
