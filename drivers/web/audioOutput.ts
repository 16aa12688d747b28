import type { AudioOutput, Speaker } from '../../src/services/AudioOutput';
import type { Clock } from '../../src/services/Clock';
import { AppError } from '../../src/types/errors';
import type { Unsubscribe } from '../../src/types/work';
import { GraphOutput, isSamplerOutputName } from '../output/GraphOutput';
import { listMediaDevices } from './listMediaDevices';

const DEFAULT_SINK_ID = '';

/** TypeScript's DOM types lack `sinkId`, which Chromium has had since version 110. */
type SinkOptions = AudioContextOptions & { sinkId: string };

async function listSpeakers(): Promise<Speaker[]> {
  const devices = await listMediaDevices('audiooutput');
  return devices.map(({ deviceId, label }) => ({ id: deviceId, name: label }));
}

function onSpeakersChange(listener: () => void): Unsubscribe {
  const { mediaDevices } = navigator;
  mediaDevices.addEventListener('devicechange', listener);
  return () => mediaDevices.removeEventListener('devicechange', listener);
}

async function findSinkId(
  predicate: (speaker: Speaker) => boolean,
): Promise<string | undefined> {
  const speakers = await listSpeakers();
  return speakers.find(predicate)?.id;
}

/** Chromium lists output devices only to a page that has the microphone permission. */
async function requestDeviceAccess(): Promise<void> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
  } catch (error) {
    throw new AppError(
      'audio',
      'Padloft may not list the audio outputs. Choose the unit or a speaker in your computer’s sound settings instead.',
      String(error),
    );
  }
}

export function createWebAudioOutput(clock: Clock): AudioOutput {
  const outputsBySinkId = new Map<string, GraphOutput>();
  let speakerId: string | null = null;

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
        preferredDevice === 'sampler' &&
        (await findSinkId(({ name }) => isSamplerOutputName(name)));
      if (samplerSinkId) {
        return getOutput(samplerSinkId).openSink('sampler');
      }
      const speakerSinkId =
        speakerId && (await findSinkId(({ id }) => id === speakerId));
      return getOutput(speakerSinkId ?? DEFAULT_SINK_ID).openSink('system');
    },
    requestDeviceAccess,
    speakerSelector: {
      listSpeakers,
      onSpeakersChange,
      selectSpeaker(id) {
        speakerId = id;
      },
    },
  };
}
