import { demoContents } from '../../../dev/demo/demoContents';
import { beat, tune } from '../../../dev/demo/score/steps';
import { demoSound, synthesise } from '../../../dev/demo/sounds/buildSound';
import { LIBRARY } from '../../../dev/demo/sounds/library';
import type { SoundName } from '../../../dev/demo/sounds/library';
import {
  notesOf,
  recordsOf,
} from '../../../dev/sampler/archive/patternRecords';
import { MODELS } from '../../../src/types/ids';
import type { Group } from '../../../src/types/ids';
import { sameBytes } from '../../../dev/sampler/bytes';
import { fakeUnit } from '../../support/fakeUnit';
import { connected } from './rawHost';

const { abs, cos, hypot, max, sin, PI } = Math;

const NAMES = Object.keys(LIBRARY) as SoundName[];

const samplesOf = (name: SoundName) =>
  new Int16Array(demoSound(name).pcm.buffer);

function strengthAt(name: SoundName, pitch: number) {
  const { channels, sampleRate } = demoSound(name);
  const step =
    (2 * PI * 440 * 2 ** ((pitch - 69) / 12)) / sampleRate / channels;
  const samples = samplesOf(name);
  const along = (wave: typeof sin) =>
    samples.reduce((sum, sample, at) => sum + sample * wave(at * step), 0);
  return hypot(along(sin), along(cos));
}

it.each(NAMES)(
  '%s is loud without clipping, an offset or a click at its ends',
  name => {
    const samples = samplesOf(name);
    const peak = samples.reduce((most, sample) => max(most, abs(sample)), 0);
    const offset =
      samples.reduce((sum, sample) => sum + sample, 0) / samples.length;
    expect(peak).toBeGreaterThan(20000);
    expect(peak).toBeLessThan(30000);
    expect(abs(offset)).toBeLessThan(10);
    expect([samples[0], samples[samples.length - 1]]).toEqual([0, 0]);
    expect(name).toMatch(/^[a-z ]{1,16}$/);
  },
);

it.each(NAMES.filter(name => LIBRARY[name].roots?.length === 1))(
  '%s sounds at its root note',
  name => {
    const root = Number(demoSound(name).settings!['sound.rootnote']);
    const [flat, inTune, sharp] = [-0.5, 0, 0.5].map(off =>
      strengthAt(name, root + off),
    );
    expect(inTune).toBeGreaterThan(2 * max(flat, sharp));
  },
);

it('synthesises the same noise each time', () => {
  expect(sameBytes(synthesise('snare').pcm, demoSound('snare').pcm)).toBe(true);
});

it.each(MODELS)(
  'an %s takes and opens each of its demo projects',
  async model => {
    const { host, sampler } = await connected({ model });
    const projects = Object.values(demoContents(model).projects);
    for (const [index, bytes] of projects.entries()) {
      await host.writeProject(index + 2, bytes);
      await host.switchTo(index + 2);
      expect(sameBytes(sampler.openProjectBytes(), bytes)).toBe(true);
    }
    expect(sampler.crashes).toEqual([]);
    expect(sampler.projectFiles(2).scenes).toHaveLength(
      model === 'ep1320' ? 612 : 712,
    );
    expect('live' in sampler.projectFiles(5)).toBe(model === 'ep40');
  },
);

it('starts with a drum pattern that plain MIDI can carry', () => {
  const { sampler } = fakeUnit({ contents: demoContents('ep133') });
  const files = sampler.projectFiles(1);
  const notes = sampler.storedNotes(1, 'A', files.scenes[7]);
  expect(notes).toHaveLength(recordsOf(files['patterns/a01']).length);
  for (const { pad, pitch } of notes) {
    expect(sampler.pad(1, { group: 'A', pad })).toMatchObject({
      root: pitch,
      channel: 0,
    });
  }
});

it.each([
  [1, [0, 2, 3, 5, 7, 8, 10]],
  [2, [0, 2, 3, 5, 7, 9, 10]],
  [3, [0, 2, 4, 5, 7, 9, 10]],
])('keeps the melodies of project %d in its key', (project, scale) => {
  const { sampler } = fakeUnit({ contents: demoContents('ep133') });
  const files = sampler.projectFiles(project);
  const patterns = Object.keys(files).filter(path =>
    path.startsWith('patterns/'),
  );
  const degrees = patterns.flatMap(path => {
    const group = path[9].toUpperCase() as Group;
    return notesOf(files[path])
      .filter(({ pad }) => sampler.pad(project, { group, pad }).playMode === 1)
      .map(note => (note.pitch - files.settings[223]) % 12);
  });
  expect(new Set(degrees)).toEqual(new Set(scale));
});

it('reads step strings, and rejects a miscounted bar', () => {
  const ticks = beat('X... .3.. .... ....')(384, 2).map(hit => hit.tick);
  expect(ticks).toEqual([0, 120, 128, 136, 384, 504, 512, 520]);
  expect(tune('C4+Eb4 _ . | F#2!')(288, 2)).toMatchObject([
    { tick: 0, length: 192, pitch: 60 },
    { tick: 0, length: 192, pitch: 63 },
    { tick: 288, length: 288, pitch: 42, velocity: 116 },
  ]);
  expect(() => beat('X... ...')(384, 1)).toThrow('does not fill a bar');
});
