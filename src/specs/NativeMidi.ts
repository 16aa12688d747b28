import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativeMidiDevice = { id: string; name: string };
export type ReceivedBytes = { id: string; base64: string; at: number };
export type DeviceList = { devices: NativeMidiDevice[] };

/** Moves MIDI bytes. Times are milliseconds on the platform's MIDI clock. */
export interface Spec extends TurboModule {
  /**
   * The devices that can both send and receive. The first call starts `onDevicesChanged`.
   * Rejects where the system has no MIDI.
   */
  listDevices(): Promise<NativeMidiDevice[]>;
  open(deviceId: string): Promise<void>;
  close(deviceId: string): void;
  /**
   * A time of 0 means now. Returns whether the device is open. Having a result makes the call
   * synchronous, which keeps notes out of the queue where other modules read and write files.
   */
  send(deviceId: string, base64: string, at: number): boolean;
  now(): number;
  readonly onBytes: CodegenTypes.EventEmitter<ReceivedBytes>;
  readonly onDevicesChanged: CodegenTypes.EventEmitter<DeviceList>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PadloftMidi');
