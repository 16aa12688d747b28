import { splitWav } from '../../../src/formats/wav/splitWav';
import type { Sound } from '../../../src/music/sound';
import { finishSteps } from '../../../src/types/steps';

export function readWav(bytes: Uint8Array, name: string): Sound {
  return finishSteps(splitWav(bytes, name)).sound;
}
