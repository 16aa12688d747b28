import type {
  AudioDeviceInfo,
  AudioManager,
  AudioRecorder,
} from 'react-native-audio-api';
import type * as Permissions from 'react-native-permissions';
import {
  INPUT_SAMPLE_RATE,
  type AudioInput,
  type InputDevice,
  type InputListener,
  type InputPermission,
  type InputStream,
} from '../../src/services/AudioInput';
import type { Clock } from '../../src/services/Clock';
import type { Spec as MediaModule } from '../../src/specs/NativeMedia';
import { CaptureTimestamper } from '../CaptureTimestamper';
import { createInputLostError, createInputOpenError } from '../mediaErrors';
import { InputWatchdog } from './InputWatchdog';

interface Dependencies {
  system: 'ios' | 'android';
  clock: Clock;
  audioManager: typeof AudioManager;
  permissions: typeof Permissions;
  media: Pick<MediaModule, 'getInputLatency'>;
  createRecorder(): AudioRecorder;
}

const BLOCK_FORMAT = {
  sampleRate: INPUT_SAMPLE_RATE,
  bufferLength: 2048,
  channelCount: 2,
};

/** In react-native-permissions, `denied` means that the prompt can still be shown. */
const PERMISSION_BY_STATUS: Record<
  Permissions.PermissionStatus,
  InputPermission
> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

const BUILT_IN_CATEGORIES = ['MicrophoneBuiltIn', 'Built-in Mic'];
/** Android's own routing order. 22 and 11 are `TYPE_USB_HEADSET` and `TYPE_USB_DEVICE`. */
const ANDROID_ROUTING_ORDER = [
  'Wired Headset',
  'Other (22)',
  'Other (11)',
  'Built-in Mic',
];

function toInputDevice({ id, name, category }: AudioDeviceInfo): InputDevice {
  return {
    id,
    name,
    isBuiltInMicrophone: BUILT_IN_CATEGORIES.includes(category),
  };
}

export class NativeAudioInput implements AudioInput {
  constructor(private readonly dependencies: Dependencies) {}

  async getPermission(): Promise<InputPermission> {
    const status = await this.dependencies.permissions.check(
      this.getPermissionName(),
    );
    return PERMISSION_BY_STATUS[status];
  }

  async requestPermission(): Promise<InputPermission> {
    const status = await this.dependencies.permissions.request(
      this.getPermissionName(),
    );
    return PERMISSION_BY_STATUS[status];
  }

  readonly openSystemSettings = (): Promise<void> =>
    this.dependencies.permissions.openSettings('application');

  async listDevices(): Promise<InputDevice[]> {
    const { audioManager, system } = this.dependencies;
    if (system === 'android') {
      // The library cannot select an input on Android, so only the routed one is listed.
      const device = await this.getRoutedDevice();
      return device ? [device] : [];
    }
    try {
      // In the playback category, iOS lists no inputs.
      await this.activateRecordingSession();
      const { availableInputs } = await audioManager.getDevicesInfo();
      return availableInputs.map(toInputDevice);
    } catch (error) {
      this.restorePlaybackSession();
      throw createInputOpenError(error);
    }
  }

  async open(
    deviceId: string | null,
    listener: InputListener,
  ): Promise<InputStream> {
    const { clock, createRecorder } = this.dependencies;
    const recorder = createRecorder();
    let watchdog: InputWatchdog | undefined;
    const close = async (): Promise<void> => {
      watchdog?.stop();
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      await recorder.stop();
      this.restorePlaybackSession();
    };
    try {
      const device = await this.activateDevice(deviceId);
      await this.startRecorder(recorder, {
        onBlock(block) {
          watchdog?.recordBlock();
          listener.onBlock(block);
        },
        onError: error => listener.onError(error),
      });
      watchdog = new InputWatchdog({
        clock,
        deviceId: device.id,
        getRoutedDeviceId: async () => (await this.getRoutedDevice())?.id,
        onLost: detail => listener.onError(createInputLostError(detail)),
      });
      return { device, close };
    } catch (error) {
      await close();
      throw createInputOpenError(error);
    }
  }

  private getPermissionName(): Permissions.Permission {
    const { IOS, ANDROID } = this.dependencies.permissions.PERMISSIONS;
    return this.dependencies.system === 'ios'
      ? IOS.MICROPHONE
      : ANDROID.RECORD_AUDIO;
  }

  private async getRoutedDevice(): Promise<InputDevice | undefined> {
    const { audioManager, system } = this.dependencies;
    const { availableInputs, currentInputs } =
      await audioManager.getDevicesInfo();
    // On Android, the library leaves `currentInputs` empty.
    const [input] =
      system === 'ios'
        ? currentInputs
        : ANDROID_ROUTING_ORDER.flatMap(category =>
            availableInputs.filter(other => other.category === category),
          );
    return input && toInputDevice(input);
  }

  private async activateDevice(deviceId: string | null): Promise<InputDevice> {
    const { audioManager, system } = this.dependencies;
    if (system === 'ios') {
      await this.activateRecordingSession();
      if (deviceId !== null) {
        await audioManager.setInputDevice(deviceId);
      }
    }
    const device = await this.getRoutedDevice();
    if (!device) {
      throw new Error(`No input is routed for deviceId ${deviceId}`);
    }
    return device;
  }

  private activateRecordingSession(): Promise<void> {
    const { audioManager } = this.dependencies;
    // The measurement mode disables the system's input processing.
    audioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'measurement',
      iosOptions: ['defaultToSpeaker'],
    });
    return audioManager.setAudioSessionActivity(true);
  }

  private restorePlaybackSession(): void {
    this.dependencies.audioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
    });
  }

  private async startRecorder(
    recorder: AudioRecorder,
    listener: InputListener,
  ): Promise<void> {
    const { clock, media } = this.dependencies;
    const inputLatency = await media.getInputLatency();
    const timestamper = new CaptureTimestamper(clock, inputLatency);
    recorder.onError(({ message }) =>
      listener.onError(createInputLostError(message)),
    );
    const subscription = recorder.onAudioReady(
      BLOCK_FORMAT,
      ({ buffer, numFrames }) => {
        const rightChannel = Math.min(1, buffer.numberOfChannels - 1);
        listener.onBlock({
          left: buffer.getChannelData(0).slice(0, numFrames),
          right: buffer.getChannelData(rightChannel).slice(0, numFrames),
          at: timestamper.stampBlock(numFrames),
        });
      },
    );
    const result =
      subscription.status === 'error' ? subscription : await recorder.start();
    if (result.status === 'error') {
      throw new Error(result.message);
    }
  }
}
