import type { Milliseconds } from '../../../src/types/units';
import { crashUnless } from '../objections';
import type { Unit } from '../Unit';
import type { Program } from './UsbSocket';

const LISTENING_TIME = 1200;

export interface Call {
  unit: Unit;
  program: Program;
  body: Uint8Array;
  /** Over `body`. */
  view: DataView;
}

export interface Answer {
  body?: Uint8Array;
  /** How long a real unit takes over it. */
  takes?: Milliseconds;
  /** Sent just before the reply. */
  events?: Uint8Array[];
  /** How long after the reply the unit still cannot take notes. */
  settles?: Milliseconds;
}

/** Throws a `Refusal` or a `Crash` where it has no answer. */
export type Command = (call: Call) => Answer;

/** Comes before each change to a file, a sound or a pad. */
export function checkSafeToWrite({ unit, program }: Call): void {
  crashUnless(
    !unit.streams.isSpoiled,
    'a write followed a cut stream without a restart',
  );
  crashUnless(!unit.streams.active, 'a write came while a stream was open');
  crashUnless(
    unit.hasReached(program.connectedAt + LISTENING_TIME),
    'a write came within 1.2 s of connecting',
  );
}
