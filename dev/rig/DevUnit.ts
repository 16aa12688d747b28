import type { Services } from '../../src/services/Services';
import type { ByteCount } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import { demoContents } from '../demo/demoContents';
import { FakeSampler } from '../sampler/FakeSampler';
import { profileOf, type ProfileOptions } from '../sampler/profile';
import { DecodedContents } from '../speaker/DecodedContents';
import { Speaker } from '../speaker/Speaker';
import type { RuntimeConfig } from './config';
import { ContentsStore } from './ContentsStore';

/** A fake sampler that is audible and keeps its contents between runs. */
export class DevUnit {
  readonly contents: DecodedContents;
  readonly speaker: Speaker;
  private readonly unsubscribe: Unsubscribe;
  private sendsClock = false;

  private constructor(
    services: Services,
    readonly sampler: FakeSampler,
    private readonly store: ContentsStore,
  ) {
    this.contents = new DecodedContents(sampler);
    this.speaker = new Speaker(services, sampler, this.contents);
    this.unsubscribe = sampler.onChange(() => {
      this.updateClock();
      store.save(sampler.snapshot()).catch(console.error);
    });
  }

  static async open(
    services: Services,
    profile: ProfileOptions,
    freeBytes?: ByteCount,
  ): Promise<DevUnit> {
    const { clock, files } = services;
    const { model, serial } = profileOf(profile);
    const store = new ContentsStore(files, serial);
    const contents = (await store.load()) ?? demoContents(model);
    const sampler = new FakeSampler({ ...profile, clock, contents, freeBytes });
    return new DevUnit(services, sampler, store);
  }

  configure({ timing, sendsClock }: RuntimeConfig): void {
    this.sampler.unit.pace.timing = timing;
    this.sendsClock = sendsClock;
    this.updateClock();
  }

  async close(): Promise<void> {
    this.unsubscribe();
    this.sampler.setClock('off');
    this.speaker.silence();
    await this.store.waitUntilSaved();
  }

  /** The clock runs at the tempo of the open project. */
  private updateClock(): void {
    const tempo = this.sendsClock ? this.contents.getProject().tempo : null;
    if (tempo !== this.sampler.unit.transport.clockTempo) {
      this.sampler.setClock(tempo ?? 'off');
    }
  }
}
