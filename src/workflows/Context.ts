import type { DeviceLink } from '../services/DeviceLink';
import type { Services } from '../services/Services';
import type { ContentStore } from '../storage/ContentStore';
import { openRecords, type Records } from '../storage/Records';
import { SettingsStore } from '../storage/SettingsStore';
import { SoundStore } from '../storage/SoundStore';
import { UnitStore } from '../storage/UnitStore';
import { ClockFollower } from './clock/ClockFollower';
import { BackupLibrary } from './backups/BackupLibrary';
import { JobRunner } from './jobs/JobRunner';
import { Drafts } from './projects/Drafts';
import { SoundCache } from './sounds/SoundCache';
import { TransferGuard } from './unit/TransferGuard';

/** What every workflow works with: the services, and the storage opened on them. */
export interface Context {
  services: Services;
  link: DeviceLink;
  clockFollower: ClockFollower;
  transferGuard: TransferGuard;
  jobs: JobRunner;
  records: Records;
  content: ContentStore;
  settings: SettingsStore;
  units: UnitStore;
  backups: BackupLibrary;
  drafts: Drafts;
  sounds: SoundStore;
  soundCache: SoundCache;
}

export async function openContext(services: Services): Promise<Context> {
  const records = await openRecords(services);
  const units = await UnitStore.open(records);
  const link = services.createLink(units);
  const sounds = new SoundStore(records);
  return {
    services,
    link,
    clockFollower: new ClockFollower(link, services.clock),
    transferGuard: new TransferGuard(link, services.host),
    jobs: new JobRunner(services.clock, services.host),
    records,
    content: records.contents,
    settings: new SettingsStore(services.keyValues),
    units,
    backups: await BackupLibrary.open(records),
    drafts: await Drafts.open(records, records.contents),
    sounds,
    soundCache: await SoundCache.open(records, sounds),
  };
}

export async function closeContext({ link, records }: Context): Promise<void> {
  await link.disconnect();
  await records.close();
}
