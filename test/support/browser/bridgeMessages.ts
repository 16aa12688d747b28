import type { MidiDevice } from '../../../src/services/MidiAccess';

// Every `time` is in milliseconds since the Unix epoch, because the two processes have different time origins.

interface BytesMessage {
  type: 'bytes';
  deviceId: string;
  bytes: number[];
  time?: number;
}

export type PageMessage =
  BytesMessage | { type: 'open' | 'close'; deviceId: string };

export type ServerMessage =
  Required<BytesMessage> | { type: 'devices'; devices: MidiDevice[] };
