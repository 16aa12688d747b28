import type { FakeSampler } from '../../../dev/sampler/FakeSampler';
import { createContents, PROJECT } from '../audio/previewProject';
import { padsWith } from '../projects/builders';

export const PLAY_CHANNEL = 3;

/** Pad C7 is ready for chords. Pad B7 is a one-shot without a channel. */
export const PLAY_PROJECT = {
  ...PROJECT,
  pads: padsWith({
    A: { 10: { slot: 1 }, 7: { slot: 2 } },
    B: { 1: { slot: 3 } },
    C: { 1: { slot: 3, playMode: 'key', midiChannel: PLAY_CHANNEL } },
  }),
};

export function createPlayContents() {
  return createContents(PLAY_PROJECT);
}

export function listNoteOns(sampler: FakeSampler) {
  return sampler.notes.filter(({ velocity }) => velocity > 0);
}

export function listSoundingPitches(sampler: FakeSampler) {
  return sampler.hangingNotes.map(({ note }) => note).sort((a, b) => a - b);
}
