import type { Milliseconds } from '../../src/types/units';

export interface Counters {
  messagesToUnit: number;
  messagesFromUnit: number;
  /** Of projects, sounds and waveforms. */
  readPages: number;
  /** With the empty page that ends each file. */
  writePages: number;
  metadataPages: number;
  projectSwitches: number;
  /** What the file pages and switches take on a real unit, whatever the fake's timing. */
  cableTime: Milliseconds;
}

export function zeroCounters(): Counters {
  return {
    messagesToUnit: 0,
    messagesFromUnit: 0,
    readPages: 0,
    writePages: 0,
    metadataPages: 0,
    projectSwitches: 0,
    cableTime: 0,
  };
}
