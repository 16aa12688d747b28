import type { Clock } from '../../src/services/Clock';
import type { TimedNote, UnitEvent } from '../../src/services/DeviceLink';
import type { MidiAccess } from '../../src/services/MidiAccess';
import type { TransferJournal } from '../../src/services/TransferJournal';
import type { Serial } from '../../src/types/ids';
import type { Listeners } from '../../src/types/Listeners';
import type { Milliseconds } from '../../src/types/units';
import type { ConnectionLog } from './ConnectionLog';

export type TransportMessage = 'start' | 'continue' | 'stop';

export interface LinkPorts {
  midi: MidiAccess;
  clock: Clock;
  journal: TransferJournal;
}

/** What lasts from one connection to the next. */
export interface LinkContext extends LinkPorts {
  log: ConnectionLog;
  events: Listeners<[UnitEvent]>;
  pulses: Listeners<[Milliseconds]>;
  transport: Listeners<[TransportMessage, Milliseconds]>;
  transfers: Listeners<[isActive: boolean]>;
  /** An earlier run of the app may have transferred a project until this time. */
  createdAt: Milliseconds;
  /** When each unit can take notes again. Connecting afresh does not shorten the wait. */
  settledAt: Map<Serial, Milliseconds>;
  /** By unit, the notes that were sounding when its connection was lost. */
  interruptedNotes: Map<Serial, TimedNote[]>;
  /** One for each caller that holds background reads back. */
  reservations: Set<symbol>;
}
