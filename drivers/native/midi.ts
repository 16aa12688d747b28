import { fromByteArray, toByteArray } from 'base64-js';
import type { Clock } from '../../src/services/Clock';
import type {
  MidiAccess,
  MidiDevice,
  MidiPort,
} from '../../src/services/MidiAccess';
import type { ReceivedBytes, Spec } from '../../src/specs/NativeMidi';
import { AppError } from '../../src/types/errors';
import { Listeners } from '../../src/types/Listeners';
import type { Milliseconds } from '../../src/types/units';
import { trackClockOffset } from './midiTime';

/** The native module's time for "now", in both directions. */
const NOW = 0;

/** Android opens a device only once, so the ports on one device share a cable. */
interface Cable {
  id: string;
  opened: Promise<void>;
  ports: Set<Listeners<[Uint8Array, Milliseconds]>>;
}

export class NativeMidiAccess implements MidiAccess {
  private readonly cables = new Map<string, Cable>();
  private readonly changes = new Listeners<[MidiDevice[]]>();
  private readonly clockOffset: () => Milliseconds;

  readonly onDevicesChanged = this.changes.add;

  constructor(
    private readonly native: Spec,
    private readonly clock: Clock,
  ) {
    this.clockOffset = trackClockOffset(() => native.now(), clock);
    native.onBytes(event => this.receive(event));
    native.onDevicesChanged(({ devices }) => this.noticeDevices(devices));
  }

  async list(): Promise<MidiDevice[]> {
    try {
      return await this.native.listDevices();
    } catch (error) {
      throw new AppError(
        'midiUnsupported',
        'This phone or tablet has no MIDI support, so it cannot reach a sampler. Use Padloft on a computer to connect.',
        String(error),
      );
    }
  }

  async open(id: string): Promise<MidiPort> {
    const cable = this.cables.get(id) ?? this.openCable(id);
    const port = this.createPort(cable);
    try {
      await cable.opened;
      return port;
    } catch (error) {
      port.close();
      throw new AppError(
        'noAnswer',
        'Padloft could not open the sampler. Close other music apps, then plug it in again.',
        String(error),
      );
    }
  }

  private createPort(cable: Cable): MidiPort {
    const received = new Listeners<[Uint8Array, Milliseconds]>();
    cable.ports.add(received);
    return {
      send: (bytes, at) => {
        if (cable.ports.has(received)) {
          const time = at === undefined ? NOW : at + this.clockOffset();
          this.native.send(cable.id, fromByteArray(bytes), Math.max(NOW, time));
        }
      },
      onBytes: received.add,
      close: () => {
        if (cable.ports.delete(received) && cable.ports.size === 0) {
          this.closeCable(cable);
        }
      },
    };
  }

  private openCable(id: string): Cable {
    const cable: Cable = { id, opened: this.native.open(id), ports: new Set() };
    this.cables.set(id, cable);
    return cable;
  }

  private closeCable(cable: Cable): void {
    cable.ports.clear();
    this.cables.delete(cable.id);
    this.native.close(cable.id);
  }

  private receive({ id, base64, at }: ReceivedBytes): void {
    const time = at === NOW ? this.clock.now() : at - this.clockOffset();
    const bytes = toByteArray(base64);
    this.cables.get(id)?.ports.forEach(port => port.emit(bytes, time));
  }

  // On iOS a unit comes back under its old id, and must not get the rest of a cut transfer.
  private noticeDevices(devices: MidiDevice[]): void {
    for (const cable of this.cables.values()) {
      if (!devices.some(device => device.id === cable.id)) {
        this.closeCable(cable);
      }
    }
    this.changes.emit(devices);
  }
}
