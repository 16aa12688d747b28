import type { AudioOutput } from '../../src/services/AudioOutput';
import type { Clock } from '../../src/services/Clock';
import { AppError } from '../../src/types/errors';
import { GraphOutput, isSamplerOutputName } from '../output/GraphOutput';

const DEFAULT_SINK_ID = '';

/** TypeScript's DOM types lack `sinkId`, which Chromium has had since version 110. */
type SinkOptions = AudioContextOptions & { sinkId: string };

async function findSamplerSinkId(): Promise<string | undefined> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const sampler = devices.find(
    ({ kind, label }) => kind === 'audiooutput' && isSamplerOutputName(label),
  );
  return sampler?.deviceId;
}

/** Chromium lists output devices only to a page that has the microphone permission. */
async function requestDeviceAccess(): Promise<void> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
  } catch (error) {
    throw new AppError(
      'audio',
      'Padloft may not look for the unit’s output. Choose the unit as the sound output in your computer’s settings instead.',
      String(error),
    );
  }
}

export function createWebAudioOutput(clock: Clock): AudioOutput {
  const outputsBySinkId = new Map<string, GraphOutput>();

  function getOutput(sinkId: string): GraphOutput {
    let output = outputsBySinkId.get(sinkId);
    if (!output) {
      const options: SinkOptions = { latencyHint: 'interactive', sinkId };
      output = new GraphOutput(new AudioContext(options), clock);
      outputsBySinkId.set(sinkId, output);
    }
    return output;
  }

  return {
    async open(preferredDevice) {
      const samplerSinkId =
        preferredDevice === 'sampler' ? await findSamplerSinkId() : undefined;
      return samplerSinkId
        ? getOutput(samplerSinkId).openSink('sampler')
        : getOutput(DEFAULT_SINK_ID).openSink('system');
    },
    requestDeviceAccess,
  };
}
