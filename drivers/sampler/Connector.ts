import isEqual from 'fast-deep-equal';
import type { LinkStatus } from '../../src/services/DeviceLink';
import type { MidiDevice } from '../../src/services/MidiAccess';
import { hasCode, toFailure } from '../../src/types/errors';
import type { Serial } from '../../src/types/ids';
import { Listeners } from '../../src/types/Listeners';
import { SerialQueue } from '../../src/types/SerialQueue';
import type { Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import type { Connection } from './Connection';
import { openConnection } from './discovery';
import { createDisconnectedError } from './failures';
import type { LinkContext } from './LinkContext';
import { findUnit, type Search } from './search';

const SEARCH_TIMEOUT: Milliseconds = 2500;
/** A unit that was just plugged in or switched on shows its port before it answers. */
const STARTUP_SEARCH_TIMEOUT: Milliseconds = 8000;

/** Makes and ends connections, one change at a time, and keeps the link's status. */
export class Connector {
  readonly statuses = new Listeners<[LinkStatus]>();
  status: LinkStatus = { state: 'none' };
  connection: Connection | null = null;

  private readonly queue = new SerialQueue();
  private stopWatching: Unsubscribe | null = null;
  private deviceIds: string[] = [];
  private lastSerial: Serial | undefined;
  /** Whether the unit connected last was found to need a restart. */
  private isRestartRequired = false;
  private restartRequestCount = 0;

  constructor(private readonly context: LinkContext) {}

  connect(serial?: Serial): Promise<LinkStatus> {
    this.watchDevices();
    return this.queue.enqueue(async () => {
      if (serial !== undefined && serial !== this.connection?.unit.serial) {
        await this.connection?.close();
      }
      return this.search({ serial, timeout: SEARCH_TIMEOUT });
    });
  }

  disconnect(): Promise<void> {
    this.stopWatching?.();
    this.stopWatching = null;
    return this.queue.enqueue(async () => {
      await this.connection?.close();
      this.setStatus({ state: 'none' });
    });
  }

  confirmRestart(): Promise<LinkStatus> {
    // Taken now: by its turn, another unit may have connected or another stream been cut.
    const restarted = this.isRestartRequired ? this.lastSerial : undefined;
    const { restartRequestCount } = this;
    this.watchDevices();
    return this.queue
      .enqueue(async () => {
        const serial = this.connection?.unit.serial ?? restarted;
        await this.connection?.close();
        if (
          restarted !== undefined &&
          restartRequestCount === this.restartRequestCount
        ) {
          await this.context.journal.setMarked(restarted, false);
          this.isRestartRequired = false;
        }
        return this.search({ serial, timeout: STARTUP_SEARCH_TIMEOUT });
      })
      .catch(error => this.fail(error));
  }

  private async search(search: Search): Promise<LinkStatus> {
    const isCancelled = (): boolean => this.stopWatching === null;
    if (this.connection || isCancelled()) {
      return this.status;
    }
    this.setStatus({ state: 'connecting' });
    try {
      const found = await findUnit(this.context, search, {
        listDevices: () => this.listDevices(),
        isCancelled,
      });
      if (Array.isArray(found)) {
        this.setStatus({ state: 'choosing', units: found });
      } else {
        this.adopt(await openConnection(this.context, found));
      }
      return this.status;
    } catch (error) {
      const wasUnplugged = search.newDevices && hasCode(error, 'noDevice');
      return this.fail(wasUnplugged ? createDisconnectedError() : error);
    }
  }

  private adopt(connection: Connection): void {
    const { channel, guard } = connection;
    const publish = (): void => {
      if (!channel.isClosed) {
        const restart = guard.restartCause();
        this.setStatus({ state: 'connected', unit: connection.unit, restart });
      }
    };
    this.connection = connection;
    this.lastSerial = connection.unit.serial;
    this.isRestartRequired = guard.restartCause() !== null;
    guard.restartRequests.add(() => {
      this.isRestartRequired = true;
      this.restartRequestCount++;
      publish();
    });
    channel.closes.add(reason => {
      this.connection = null;
      this.fail(reason);
    });
    connection.changes.add(publish);
    publish();
  }

  private async listDevices(): Promise<MidiDevice[]> {
    const devices = await this.context.midi.list();
    this.deviceIds = devices.map(device => device.id);
    return devices;
  }

  private watchDevices(): void {
    this.stopWatching ??= this.context.midi.onDevicesChanged(devices =>
      this.followDevices(devices.map(device => device.id)),
    );
  }

  private followDevices(ids: string[]): void {
    const newDevices = ids.filter(id => !this.deviceIds.includes(id));
    this.deviceIds = ids;
    if (newDevices.length > 0) {
      const preferred = this.lastSerial;
      this.queue.enqueue(() =>
        this.search({ preferred, newDevices, timeout: STARTUP_SEARCH_TIMEOUT }),
      );
    } else if (this.status.state === 'choosing') {
      this.connect();
    } else if (this.status.state === 'error' && ids.length === 0) {
      this.setStatus({ state: 'none' });
    }
  }

  private fail(error: unknown): LinkStatus {
    if (hasCode(error, 'disconnected')) {
      this.context.log.add('Disconnected');
      this.setStatus({ state: 'none' });
    } else {
      this.context.log.addFailure(error);
      this.setStatus({ state: 'error', failure: toFailure(error) });
    }
    return this.status;
  }

  private setStatus(status: LinkStatus): void {
    if (!isEqual(status, this.status)) {
      this.status = status;
      this.context.log.runLoggingErrors(() => this.statuses.emit(status));
    }
  }
}
