import { join, NO_BYTES, startsWith, viewOf } from '../bytes';
import { crashUnless, Refusal } from '../objections';
import { MEASURED } from '../Pace';
import type { Unit } from '../Unit';
import type { Answer, Call } from './command';
import { COMMANDS } from './commands';
import {
  IDENTITY_REQUEST,
  identityReply,
  readRequest,
  replyFrame,
  STATUS,
} from './frames';
import type { Request } from './frames';
import { kindOf } from './requestKind';
import type { RequestKind } from './requestKind';
import type { Program } from './UsbSocket';

const STILL_WORKING_INTERVAL = 500;

interface Outcome extends Answer {
  status: number;
}

function refusal(reason: string): Outcome {
  return { status: STATUS.refused, body: join([reason]) };
}

function carryOut(kind: RequestKind, call: Call): Outcome {
  try {
    return { status: STATUS.done, ...COMMANDS[kind](call) };
  } catch (error) {
    if (error instanceof Refusal) {
      return refusal(error.message);
    }
    throw error;
  }
}

function refuseAsPlanned(kind: RequestKind, { unit }: Call): Outcome {
  if (kind.endsWith('Page')) {
    unit.streams.cut();
  }
  return refusal('request failed');
}

function keepWaiting(unit: Unit, request: Request, seconds: number): void {
  const { pace, profile, socket } = unit;
  const frame = replyFrame(profile, request, STATUS.stillWorking, NO_BYTES);
  for (let time = 0; time < seconds * 1000; time += STILL_WORKING_INTERVAL) {
    pace.at(pace.stall(0), () => socket.send(frame));
    pace.stall(STILL_WORKING_INTERVAL);
  }
}

function answer(unit: Unit, program: Program, request: Request): void {
  const kind = kindOf(request);
  const owner = unit.streams.active?.owner ?? program;
  crashUnless(
    owner === program || kind === 'greeting',
    "a second program broke into another's stream",
  );
  const mishap = unit.faults.countRequest(kind);
  const { body } = request;
  const handle = mishap?.type === 'refuse' ? refuseAsPlanned : carryOut;
  const outcome = handle(kind, { unit, program, body, view: viewOf(body) });
  if (mishap?.type === 'stillWorking') {
    keepWaiting(unit, request, mishap.seconds);
    unit.streams.excuse();
  }
  const doneAt = unit.pace.book(outcome.takes ?? MEASURED.request);
  if (outcome.settles !== undefined) {
    unit.settledAt = Math.max(unit.settledAt, doneAt + outcome.settles);
  }
  unit.pace.at(doneAt, () => {
    outcome.events?.forEach(event => unit.announce(event));
    if (mishap?.type === 'drop') {
      unit.streams.excuse();
    } else {
      const { status, body: reply = NO_BYTES } = outcome;
      unit.socket.send(replyFrame(unit.profile, request, status, reply));
    }
  });
}

/** Answers one system-exclusive frame, or throws a `Crash`. */
export function respond(unit: Unit, program: Program, frame: Uint8Array): void {
  const { pace, profile, socket } = unit;
  const request = readRequest(frame, profile);
  if (request) {
    answer(unit, program, request);
  } else if (startsWith(frame, IDENTITY_REQUEST)) {
    const reply = identityReply(profile);
    pace.at(pace.book(MEASURED.request), () => socket.send(reply));
  }
}
