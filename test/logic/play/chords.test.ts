import fc from 'fast-check';
import { isChordValue } from '../../../src/formats/sync/valueValidators';
import {
  formatChordName,
  formatChordNotes,
} from '../../../src/music/chords/chordNames';
import {
  buildChord,
  DEFAULT_INTERVALS,
  getChordIntervals,
  getPitchClass,
  MAX_INTERVAL,
  MIN_INTERVAL,
  toggleInterval,
} from '../../../src/music/chords/chords';
import {
  getKeyAtTouch,
  layOutKeyboard,
} from '../../../src/screens/play/keyboard/keyZones';
import { sortDistinct } from '../../../src/types/numbers';
import {
  getButtonIntervals,
  saveButtonIntervals,
} from '../../../src/workflows/play/chordPresets';
import { TestApp } from '../../support/app/TestApp';
import { MAJOR } from './scenario';

describe('chords', () => {
  it.each([
    ['major', null, [60, 64, 67], 'C maj'],
    ['major', 'seventh', [60, 64, 67, 70], 'C 7'],
    ['minor', 'seventh', [60, 63, 67, 70], 'C min 7'],
    ['suspended', 'ninth', [60, 65, 67, 74], 'C sus add 9'],
    ['diminished', 'sixth', [60, 63, 66, 69], 'C dim 7'],
    [null, 'seventh', [60], 'C'],
  ] as const)(
    'builds and names %s with %s',
    (triad, extension, pitches, name) => {
      const intervals = getChordIntervals(
        { triad, extension },
        DEFAULT_INTERVALS,
      );
      expect(buildChord(60, intervals, 0)).toEqual(pitches);
      expect(formatChordName(60, intervals)).toBe(name);
    },
  );

  it('raises the lowest note for each inversion', () => {
    expect(buildChord(60, MAJOR, 1)).toEqual([64, 67, 72]);
    expect(buildChord(60, MAJOR, 2)).toEqual([67, 72, 76]);
  });

  it('keeps the pitch classes of any chord in every inversion', () => {
    const listPitchClasses = (pitches: number[]) =>
      pitches.map(getPitchClass).sort();
    const anyIntervals = fc
      .array(fc.integer({ min: MIN_INTERVAL, max: MAX_INTERVAL }), {
        minLength: 1,
      })
      .map(sortDistinct);
    fc.assert(
      fc.property(anyIntervals, fc.nat(2), (intervals, inversion) => {
        expect(listPitchClasses(buildChord(48, intervals, inversion))).toEqual(
          listPitchClasses(intervals),
        );
      }),
    );
  });

  it('omits pitches above the MIDI range', () => {
    expect(buildChord(122, MAJOR, 0)).toEqual([122, 126]);
  });

  it('omits pitches below the MIDI range', () => {
    expect(buildChord(12, [-24, -12, 0], 0)).toEqual([0, 12]);
  });

  it('names a chord with notes below its root', () => {
    expect(formatChordName(60, [-12, -2, 3, 7])).toBe('C min 7');
  });

  it('spells a black key below the root', () => {
    expect(formatChordNotes(62, [54, 62])).toBe('F#3 D4');
  });

  it('spells black keys by their interval', () => {
    expect(formatChordNotes(60, [60, 63, 67, 70])).toBe('C4 E♭4 G4 B♭4');
    expect(formatChordNotes(59, [59, 63, 66])).toBe('B3 D#4 F#4');
  });
});

describe('custom chords', () => {
  const CUSTOM_INTERVALS = { ...DEFAULT_INTERVALS, seventh: [11] };

  async function saveCustomSeventh() {
    const app = new TestApp();
    await app.start();
    await saveButtonIntervals(app.context.chordPresets, CUSTOM_INTERVALS);
    return app;
  }

  it('never removes the last interval of a button', () => {
    expect(toggleInterval([7], 7)).toEqual([7]);
  });

  it('are accepted by sync over the whole interval range', () => {
    expect(isChordValue({ intervals: [MIN_INTERVAL, MAX_INTERVAL] })).toBe(
      true,
    );
  });

  it('survive a restart', async () => {
    const app = await saveCustomSeventh();
    await app.reload();
    expect(getButtonIntervals(app.context.chordPresets.listRecords())).toEqual(
      CUSTOM_INTERVALS,
    );
  });

  it('store a reset as a dated record of only that button', async () => {
    const { chordPresets } = (await saveCustomSeventh()).context;
    await saveButtonIntervals(chordPresets, DEFAULT_INTERVALS);
    expect(chordPresets.listRecords()).toEqual([
      { id: 'seventh', intervals: [10], updatedAt: expect.any(String) },
    ]);
  });
});

describe('touch position', () => {
  const keys = layOutKeyboard(4, 280, 300);

  it('prefers the black key over the white key beneath it', () => {
    expect(getKeyAtTouch(keys, 1, { x: 38, y: 50 }).root).toBe(61);
    expect(getKeyAtTouch(keys, 1, { x: 38, y: 250 }).root).toBe(60);
  });

  it('spans velocities 1 to 127 along a key', () => {
    const velocities = [0, 150, 300].map(
      y => getKeyAtTouch(keys, 1, { x: 5, y }).velocity,
    );
    expect(velocities).toEqual([1, 64, 127]);
  });

  it('numbers zones from the front edge, each with its own velocity range', () => {
    const touchedKeys = [277, 231, 104].map(y =>
      getKeyAtTouch(keys, 3, { x: 5, y }),
    );
    expect(touchedKeys).toEqual(
      [0, 1, 2].map(inversion => ({ root: 60, inversion, velocity: 64 })),
    );
  });
});
