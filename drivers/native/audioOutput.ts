import type { AudioManager } from 'react-native-audio-api';
import type { AudioOutput } from '../../src/services/AudioOutput';
import type { Clock } from '../../src/services/Clock';
import type { AudioGraph } from '../output/AudioGraph';
import { GraphOutput, isSamplerOutputName } from '../output/GraphOutput';

interface NativeAudioModules {
  createGraph(): AudioGraph;
  audioManager: Pick<typeof AudioManager, 'getDevicesInfo'>;
}

/** iOS and Android route all audio to a connected USB interface, so the device is detected, not selected. */
export function createNativeAudioOutput(
  { createGraph, audioManager }: NativeAudioModules,
  clock: Clock,
): AudioOutput {
  let output: GraphOutput | null = null;
  return {
    async open() {
      const { availableOutputs, currentOutputs } =
        await audioManager.getDevicesInfo();
      const hasSampler = [...currentOutputs, ...availableOutputs].some(
        ({ name }) => isSamplerOutputName(name),
      );
      output ??= new GraphOutput(createGraph(), clock);
      return output.openSink(hasSampler ? 'sampler' : 'system');
    },
    requestDeviceAccess: null,
    speakerSelector: null,
  };
}
