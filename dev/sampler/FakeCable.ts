import isEqual from 'fast-deep-equal';
import type {
  MidiAccess,
  MidiDevice,
  MidiPort,
} from '../../src/services/MidiAccess';
import { AppError } from '../../src/types/errors';
import { Listeners } from '../../src/types/Listeners';
import type { Unsubscribe } from '../../src/types/work';
import type { FakeSampler } from './FakeSampler';

const SILENT_PORT: MidiPort = {
  send: () => {},
  onBytes: () => () => {},
  close: () => {},
};

/** The MIDI devices of a phone or computer, with fake samplers to plug in and pull out. */
export class FakeCable implements MidiAccess {
  /** Each sampler that is plugged in, with the subscriptions to it. */
  private readonly plugged = new Map<FakeSampler, Unsubscribe[]>();
  private readonly ids = new Map<FakeSampler, string>();
  private readonly silentDevices = new Set<MidiDevice>();
  private readonly changed = new Listeners<[MidiDevice[]]>();
  private devices: MidiDevice[] = [];

  /** A sampler keeps its id when it is plugged in again, but its old ports stay dead. */
  plug(sampler: FakeSampler): void {
    if (!this.plugged.has(sampler)) {
      this.plugged.set(sampler, [
        sampler.onState(() => this.refresh()),
        sampler.unit.socket.cableCut.add(() => this.unplug(sampler)),
      ]);
      this.refresh();
    }
  }

  unplug(sampler: FakeSampler): void {
    this.plugged.get(sampler)?.forEach(unsubscribe => unsubscribe());
    if (this.plugged.delete(sampler)) {
      sampler.unit.dropOffCable();
      this.refresh();
    }
  }

  isPlugged(sampler: FakeSampler): boolean {
    return this.plugged.has(sampler);
  }

  /** Adds a device that is no sampler and answers nothing. The result pulls it out. */
  plugSilentDevice(name = 'USB keyboard'): Unsubscribe {
    const device = { id: `silent ${name}`, name };
    this.silentDevices.add(device);
    this.refresh();
    return () => {
      this.silentDevices.delete(device);
      this.refresh();
    };
  }

  async list(): Promise<MidiDevice[]> {
    return [...this.devices];
  }

  async open(id: string): Promise<MidiPort> {
    if (!this.devices.some(device => device.id === id)) {
      throw new AppError('disconnected', 'The device is no longer plugged in.');
    }
    const sampler = [...this.plugged.keys()].find(one => this.idOf(one) === id);
    return sampler ? sampler.unit.socket.openPort() : SILENT_PORT;
  }

  onDevicesChanged(listener: (devices: MidiDevice[]) => void): Unsubscribe {
    return this.changed.add(listener);
  }

  private idOf(sampler: FakeSampler): string {
    const id = this.ids.get(sampler) ?? `sampler ${this.ids.size + 1}`;
    this.ids.set(sampler, id);
    return id;
  }

  private refresh(): void {
    const samplers = [...this.plugged.keys()]
      .filter(sampler => sampler.state !== 'off')
      .map(one => ({ id: this.idOf(one), name: one.profile.product }));
    const devices = [...this.silentDevices, ...samplers];
    if (!isEqual(devices, this.devices)) {
      this.devices = devices;
      this.changed.emit([...devices]);
    }
  }
}
