import type { FakeSampler } from '../../../dev/sampler/FakeSampler';
import { numbersUpTo } from '../../../src/music/limits';

/** Every project member, and every sound's PCM and metadata, of a fake sampler. */
export function getSamplerState(sampler: FakeSampler) {
  const toHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');
  const getMembers = (number: number) =>
    Object.entries(sampler.projectFiles(number)).map(([path, bytes]) => [
      `${number}/${path}`,
      toHex(bytes),
    ]);
  const getSound = (slot: number) => [
    slot,
    { ...sampler.soundMetadata(slot), pcm: toHex(sampler.sound(slot)!.pcm) },
  ];
  return {
    members: Object.fromEntries(numbersUpTo(9).flatMap(getMembers)),
    sounds: Object.fromEntries(sampler.soundSlots().map(getSound)),
  };
}
