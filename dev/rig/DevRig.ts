import type { DeviceLink } from '../../src/services/DeviceLink';
import type { MidiAccess } from '../../src/services/MidiAccess';
import type { Services } from '../../src/services/Services';
import { Listeners } from '../../src/types/Listeners';
import { SerialQueue } from '../../src/types/SerialQueue';
import { FakeCable } from '../sampler/FakeCable';
import {
  getProfileOptions,
  loadConfig,
  SECOND_UNIT_PROFILE,
  updateConfig,
  type DevConfig,
  type HardwareConfig,
  type RuntimeConfig,
} from './config';
import { DevUnit } from './DevUnit';
import type { SwitchableMidi } from './SwitchableMidi';

/** The fake units and their cable, as the dev panel controls them. */
export class DevRig {
  readonly cable = new FakeCable();
  /** Null until `start` has loaded it. */
  config: DevConfig | null = null;
  /** The panel controls the first. Empty while real MIDI devices are in use. */
  units: DevUnit[] = [];

  private readonly queue = new SerialQueue();
  private readonly changes = new Listeners();
  private revision = 0;
  private link: DeviceLink | null = null;

  readonly onChange = this.changes.add;
  /** Increases whenever the configuration, the cable or a unit changes. */
  readonly getRevision = (): number => this.revision;

  readonly notifyChange = (): void => {
    this.revision += 1;
    this.changes.emit();
  };

  constructor(
    private readonly services: Services,
    private readonly midi: SwitchableMidi,
    private readonly realMidi: MidiAccess,
  ) {
    this.cable.onDevicesChanged(this.notifyChange);
  }

  start(link: DeviceLink): Promise<void> {
    this.link = link;
    return this.midi.setSource(this.queue.enqueue(() => this.replaceUnits()));
  }

  /** Disconnects the link during the change, so that no stream is cut. */
  changeHardware(changes: Partial<HardwareConfig>): Promise<void> {
    return this.runDisconnected(async () => {
      await updateConfig(this.services.keyValues, changes);
      await this.midi.setSource(this.replaceUnits());
    });
  }

  changeRuntime(changes: Partial<RuntimeConfig>): Promise<void> {
    return this.queue.enqueue(async () => {
      const config = await updateConfig(this.services.keyValues, changes);
      this.applyConfig(config);
    });
  }

  /** Runs `work` while the link is disconnected. The app reads the unit again afterwards. */
  runDisconnected(work: () => Promise<void> | void): Promise<void> {
    return this.queue.enqueue(async () => {
      const wasActive = this.link?.status().state !== 'none';
      await this.link?.disconnect();
      try {
        await work();
      } finally {
        if (wasActive) {
          await this.link?.connect();
        }
      }
    });
  }

  private async replaceUnits(): Promise<MidiAccess> {
    for (const unit of this.units) {
      this.cable.unplug(unit.sampler);
      await unit.close();
    }
    const config = await loadConfig(this.services.keyValues);
    this.units = config.usesRealMidi ? [] : await this.openUnits(config);
    for (const { sampler } of this.units) {
      sampler.onChange(this.notifyChange);
      sampler.onPlaying(this.notifyChange);
      sampler.onState(this.notifyChange);
      this.cable.plug(sampler);
    }
    this.applyConfig(config);
    return config.usesRealMidi ? this.realMidi : this.cable;
  }

  private openUnits(config: DevConfig): Promise<DevUnit[]> {
    const profiles = [getProfileOptions(config)];
    if (config.hasSecondUnit) {
      profiles.push(SECOND_UNIT_PROFILE);
    }
    const freeBytes = config.freeBytes ?? undefined;
    return Promise.all(
      profiles.map(profile => DevUnit.open(this.services, profile, freeBytes)),
    );
  }

  private applyConfig(config: DevConfig): void {
    this.config = config;
    this.units.forEach(unit => unit.configure(config));
    this.notifyChange();
  }
}
