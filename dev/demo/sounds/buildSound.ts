import type { Frames, MidiPitch } from '../../../src/types/units';
import { join } from '../../sampler/bytes';
import type { FakeSound, Metadata } from '../../sampler/contents';
import { resample, tidy, toPcm } from '../synth/master';
import { RATE } from '../synth/signal';
import type { Audio } from '../synth/signal';
import { LIBRARY } from './library';
import type { Recipe, SoundName } from './library';

const MIDDLE_C = 60;

/** A loop must sound to its very end. */
const FADED_PART_OF_LOOP = 0.002;

const built = new Map<SoundName, FakeSound>();

export function rootOf({ roots = [MIDDLE_C] }: Recipe): MidiPitch {
  return roots[Math.floor(roots.length / 2)];
}

/** Notes of one length, end to end, whose key ranges meet midway between their roots. */
function regionsOf(roots: MidiPitch[], length: Frames): Metadata[string] {
  const midway = (index: number): MidiPitch =>
    Math.floor((roots[index] + roots[index + 1]) / 2);
  return roots.map((root, index) => ({
    'sample.start': index * length,
    'sample.end': (index + 1) * length,
    'sample.lokey': index === 0 ? 0 : midway(index - 1),
    'sample.hikey': index === roots.length - 1 ? 127 : midway(index),
    'sound.rootnote': root,
    'sound.loopstart': -1,
    'sound.loopend': -1,
  }));
}

function settingsOf(recipe: Recipe, noteLength: Frames): Metadata {
  const { roots, tempo } = recipe;
  if (!roots) {
    return tempo ? { 'time.mode': 'bpm', 'sound.bpm': tempo } : {};
  }
  const melodic = {
    'sound.playmode': 'key',
    'sound.rootnote': rootOf(recipe),
    'envelope.release': 15,
  };
  return roots.length === 1
    ? melodic
    : {
        ...melodic,
        'sample.mode': 'multi',
        regions: regionsOf(roots, noteLength),
      };
}

function recordNote({ make, rate, tempo }: Recipe, pitch: MidiPitch): Audio {
  return make(pitch)
    .map(samples => (tempo ? tidy(samples, FADED_PART_OF_LOOP) : tidy(samples)))
    .map(samples => (rate ? resample(samples, rate) : samples));
}

export function synthesise(name: SoundName): FakeSound {
  const recipe = LIBRARY[name];
  const notes = (recipe.roots ?? [MIDDLE_C]).map(root =>
    recordNote(recipe, root),
  );
  return {
    name,
    channels: notes[0].length,
    sampleRate: recipe.rate ?? RATE,
    pcm: join(notes.map(toPcm)),
    settings: settingsOf(recipe, notes[0][0].length),
  };
}

/** Synthesised once, and then shared by every fake. */
export function demoSound(name: SoundName): FakeSound {
  const sound = built.get(name) ?? synthesise(name);
  built.set(name, sound);
  return sound;
}
