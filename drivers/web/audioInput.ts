import type { StereoAudio } from '../../src/services/AudioEngine';
import {
  INPUT_SAMPLE_RATE,
  type AudioInput,
  type InputDevice,
  type InputListener,
  type InputPermission,
  type InputStream,
} from '../../src/services/AudioInput';
import type { Clock } from '../../src/services/Clock';
import type { Seconds } from '../../src/types/units';
import { CaptureTimestamper } from '../CaptureTimestamper';
import { createInputLostError, createInputOpenError } from '../mediaErrors';
import processorUrl from './captureProcessor?worker&url';
import { isDomError } from './filesHandles';
import { listMediaDevices } from './listMediaDevices';

/** A browser reports no device type, so the label is the only evidence. */
const BUILT_IN_LABEL = /built-?in|internal|microphone array|macbook|imac/i;

/** TypeScript's DOM library omits the standard's `latency`. */
type AudioTrackSettings = MediaTrackSettings & { latency?: Seconds };

export function createWebAudioInput(clock: Clock): AudioInput {
  return {
    getPermission,
    requestPermission,
    openSystemSettings: null,
    listDevices,
    open: (deviceId, listener) =>
      openStream(clock, deviceId, listener).catch(error => {
        throw createInputOpenError(error);
      }),
  };
}

async function getPermission(): Promise<InputPermission> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function requestPermission(): Promise<InputPermission> {
  try {
    (await openTrack(null)).stop();
    return 'granted';
  } catch (error) {
    if (isDomError(error, 'NotAllowedError')) {
      return 'denied';
    }
    throw createInputOpenError(error);
  }
}

async function listDevices(): Promise<InputDevice[]> {
  const devices = await listMediaDevices('audioinput');
  return devices.map(({ deviceId, label }) => toInputDevice(deviceId, label));
}

function toInputDevice(id: string, name: string): InputDevice {
  return { id, name, isBuiltInMicrophone: BUILT_IN_LABEL.test(name) };
}

async function openTrack(deviceId: string | null): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      deviceId: deviceId === null ? undefined : { exact: deviceId },
      channelCount: 2,
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  });
  return stream.getAudioTracks()[0];
}

async function openStream(
  clock: Clock,
  deviceId: string | null,
  listener: InputListener,
): Promise<InputStream> {
  const track = await openTrack(deviceId);
  const context = new AudioContext({ sampleRate: INPUT_SAMPLE_RATE });
  const close = (): Promise<void> => {
    track.stop();
    return context.close();
  };
  try {
    await context.audioWorklet.addModule(processorUrl);
  } catch (error) {
    await close();
    throw error;
  }

  const { deviceId: id = track.id, latency = 0 }: AudioTrackSettings =
    track.getSettings();
  const timestamper = new CaptureTimestamper(clock, latency);
  const processor = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
    channelCount: 2,
    channelCountMode: 'explicit',
  });
  processor.port.onmessage = ({ data }: MessageEvent<StereoAudio>) =>
    listener.onBlock({ ...data, at: timestamper.stampBlock(data.left.length) });
  track.onended = () => listener.onError(createInputLostError());
  context.createMediaStreamSource(new MediaStream([track])).connect(processor);

  return { device: toInputDevice(id, track.label), close };
}
