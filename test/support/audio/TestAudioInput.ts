import { createInputLostError } from '../../../drivers/mediaErrors';
import {
  INPUT_SAMPLE_RATE,
  type AudioInput,
  type InputDevice,
  type InputListener,
  type InputPermission,
} from '../../../src/services/AudioInput';
import type { Clock } from '../../../src/services/Clock';

const BLOCK_MS = 40;
const FRAMES_PER_MS = INPUT_SAMPLE_RATE / 1000;

export const MICROPHONE = {
  id: 'microphone',
  name: 'Phone Microphone',
  isBuiltInMicrophone: true,
};
export const USB_INPUT = {
  id: 'usb',
  name: 'EP-133',
  isBuiltInMicrophone: false,
};

/** Delivers `getSample` in blocks, paced by the clock. */
export class TestAudioInput implements AudioInput {
  permission: InputPermission = 'undetermined';
  /** The user's response to the permission prompt. */
  promptResult: InputPermission = 'granted';
  /** The first is the system default. */
  devices: InputDevice[] = [MICROPHONE, USB_INPUT];
  getSample: (timeMs: number) => number = () => 0;
  settingsOpenCount = 0;
  private listener: InputListener | null = null;
  private cancelTimer = () => {};

  constructor(private readonly clock: Clock) {}

  get isOpen() {
    return this.listener !== null;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  openSystemSettings = async () => {
    this.settingsOpenCount += 1;
  };

  async listDevices() {
    return this.devices;
  }

  async open(deviceId: string | null, listener: InputListener) {
    this.listener = listener;
    this.scheduleBlock(this.clock.now());
    return {
      device: this.devices.find(({ id }) => id === deviceId) ?? this.devices[0],
      close: async () => {
        this.cancelTimer();
        this.listener = null;
      },
    };
  }

  /** Simulates the removal of the open device. */
  disconnect() {
    this.cancelTimer();
    this.listener?.onError(createInputLostError());
  }

  private scheduleBlock(at: number) {
    this.cancelTimer = this.clock.after(
      at + BLOCK_MS - this.clock.now(),
      () => {
        const left = new Float32Array(BLOCK_MS * FRAMES_PER_MS).map(
          (_, index) => this.getSample(at + index / FRAMES_PER_MS),
        );
        this.scheduleBlock(at + BLOCK_MS);
        this.listener?.onBlock({ left, right: left.slice(), at });
      },
    );
  }
}
