import type { Milliseconds } from '../types/units';
import type { Unsubscribe } from '../types/work';

export interface MidiDevice {
  id: string;
  name: string;
}

/** Both directions of one device's cable. Times are on the app's `Clock`. */
export interface MidiPort {
  /** Sends whole messages, now or at the time given. Once sent they cannot be taken back. */
  send(bytes: Uint8Array, at?: Milliseconds): void;
  /** Bytes come in arbitrary pieces, with real-time bytes anywhere among them. */
  onBytes(listener: (bytes: Uint8Array, at: Milliseconds) => void): Unsubscribe;
  close(): void;
}

/** The platform's MIDI devices. It only moves bytes. */
export interface MidiAccess {
  /** May ask for permission. Rejects with `midiUnsupported` or `midiDenied`. */
  list(): Promise<MidiDevice[]>;
  open(id: string): Promise<MidiPort>;
  /** A device was plugged in or pulled out. Sending to one that has gone does nothing. */
  onDevicesChanged(listener: (devices: MidiDevice[]) => void): Unsubscribe;
}
