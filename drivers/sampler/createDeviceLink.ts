import type { DeviceLink } from '../../src/services/DeviceLink';
import { createNoDeviceError } from '../../src/text/unitErrors';
import { Listeners } from '../../src/types/Listeners';
import type { Connection, Runner } from './Connection';
import { ConnectionLog } from './ConnectionLog';
import { Connector } from './Connector';
import { unitFiles } from './files/unitFiles';
import type { Lane } from './JobQueue';
import type { LinkContext, LinkPorts } from './LinkContext';
import type { NoteSender } from './NoteSender';
import { orderedJournal } from './StreamMark';

/** The link to a sampler, over any platform's MIDI bytes. */
export function createDeviceLink({
  midi,
  clock,
  journal,
}: LinkPorts): DeviceLink {
  const context: LinkContext = {
    midi,
    clock,
    journal: orderedJournal(journal),
    log: new ConnectionLog(),
    events: new Listeners(),
    pulses: new Listeners(),
    transport: new Listeners(),
    transfers: new Listeners(),
    createdAt: clock.now(),
    settledAt: new Map(),
    interruptedNotes: new Map(),
    reservations: new Set(),
  };
  const connector = new Connector(context);

  function connected(): Connection {
    if (!connector.connection) {
      throw createNoDeviceError();
    }
    return connector.connection;
  }

  function runner(lane: Lane): Runner {
    return async (job, signal) => connected().runner(lane)(job, signal);
  }

  function sendIfReady(send: (sender: NoteSender) => void): boolean {
    return connector.connection?.sendIfReady(send) ?? false;
  }

  return {
    connect: serial => connector.connect(serial),
    disconnect: () => connector.disconnect(),
    confirmRestart: () => connector.confirmRestart(),
    status: () => connector.status,
    onStatus: connector.statuses.add,
    onTransfer: context.transfers.add,

    ...unitFiles(runner('user')),
    background: unitFiles(runner('background')),
    exclusive: async work => connected().exclusive(run => work(unitFiles(run))),

    notesReadyAt: () => connector.connection?.notesReadyAt() ?? Infinity,
    reserveForNotes() {
      const reservation = Symbol();
      context.reservations.add(reservation);
      return () => {
        context.reservations.delete(reservation);
        connector.connection?.resumeBackground();
      };
    },
    preview: notes => sendIfReady(sender => sender.play(notes)),
    holdNotes: notes => sendIfReady(sender => sender.holdNotes(notes)),
    releaseNotes: notes => connector.connection?.notes.releaseNotes(notes),
    sendControl: change =>
      sendIfReady(sender => sender.controls.sendControl(change)),
    silence: () => connector.connection?.notes.silence(),

    onClock: context.pulses.add,
    onStartStop: context.transport.add,
    onEvent: context.events.add,
    log: () => context.log.lines(),
  };
}
