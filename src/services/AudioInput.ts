import type { AppError } from '../types/errors';
import type { Hertz, Milliseconds } from '../types/units';
import type { StereoAudio } from './AudioEngine';

export const INPUT_SAMPLE_RATE: Hertz = 48000;

export type InputPermission = 'granted' | 'denied' | 'undetermined';

export interface InputDevice {
  id: string;
  name: string;
  isBuiltInMicrophone: boolean;
}

/** Consecutive frames at `INPUT_SAMPLE_RATE`. A mono input fills both channels. The listener owns the arrays. */
export interface InputBlock extends StereoAudio {
  /** Capture time of the first frame, on the app's `Clock`. */
  at: Milliseconds;
}

export interface InputListener {
  onBlock(block: InputBlock): void;
  /** The device was removed or the system ended the capture. The stream must still be closed. */
  onError(error: AppError): void;
}

export interface InputStream {
  device: InputDevice;
  close(): Promise<void>;
}

/** Audio capture without echo cancellation, noise suppression or automatic gain. Failures have the code `audio`. */
export interface AudioInput {
  getPermission(): Promise<InputPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<InputPermission>;
  /** Null in a browser, where a page cannot open the site settings. */
  openSystemSettings: (() => Promise<void>) | null;
  /** The selectable devices. Requires the permission. On iOS it starts the recording session, which ends when a stream closes. */
  listDevices(): Promise<InputDevice[]>;
  /** A null `deviceId` selects the system default. Open one stream at a time. */
  open(deviceId: string | null, listener: InputListener): Promise<InputStream>;
}
