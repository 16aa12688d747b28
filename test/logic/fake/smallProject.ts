import { filledIn, unusedProject } from '../../../dev/sampler/archive/layout';
import {
  faderRecord,
  noteRecord,
  writePattern,
} from '../../../dev/sampler/archive/patternRecords';
import { FILLER } from '../../../dev/sampler/archive/sceneTable';
import { defaultSettings } from '../../../dev/sampler/archive/settingsRecord';
import { writeTar } from '../../../dev/sampler/archive/tar';
import { join } from '../../../dev/sampler/bytes';
import type { Model } from '../../../src/types/ids';

export type Change = (files: Map<string, Uint8Array>) => unknown;

/** Overwrites bytes of one member. */
export const poke =
  (path: string, offset: number, ...bytes: number[]): Change =>
  files =>
    files.get(path)!.set(bytes, offset);

/** One scene, whose pattern A01 has two notes and then a fader point. */
export function smallProject(change?: Change, model: Model = 'ep133') {
  const archive = filledIn(unusedProject(), model);
  const records = [
    noteRecord({ tick: 0, pad: 10 }),
    noteRecord({ tick: 96, pad: 11 }),
    faderRecord(192, 3, 1000),
  ];
  for (const group of 'abcd') {
    const pattern = writePattern(model, 1, group === 'a' ? records : []);
    archive.files.set(`patterns/${group}01`, pattern);
  }
  const scenes = join([[0], ...Array(100).fill(FILLER), new Uint8Array(111)]);
  scenes.set([1, 1, 1, 1], 7);
  scenes.set([1], 604);
  scenes.set([1, 1], 612);
  archive.files.set('scenes', scenes).set('settings', defaultSettings(120));
  change?.(archive.files);
  return writeTar(archive);
}

export function rampSound(size: number) {
  const pcm = Uint8Array.from({ length: size }, (_, index) => index);
  return { name: 'ramp', channels: 1, sampleRate: 46875, pcm };
}
