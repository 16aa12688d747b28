import isEqual from 'fast-deep-equal';
import { getFrameSize } from '../../../formats/pcm/stereoPcm';
import type { InputDevice } from '../../../services/AudioInput';
import type {
  BounceId,
  BounceRecord,
  Stem,
} from '../../../storage/BounceRecord';
import { AppError } from '../../../types/errors';
import { Listeners } from '../../../types/Listeners';
import type { Milliseconds, Seconds } from '../../../types/units';
import type { CoreContext } from '../../CoreContext';
import { requireFreeSpace } from '../../files/requireFreeSpace';
import type { Job } from '../../jobs/Job';
import { BlockQueue } from '../../recording/BlockQueue';
import { BOUNCE_SAMPLE_RATE, WavFileWriter } from '../WavFileWriter';
import {
  requireMatchingProject,
  type MatchContext,
} from '../requireMatchingProject';
import { captureTake } from './captureTake';
import { requireOpenProject } from './requireOpenProject';
import { saveTake, type RecordedTake } from './saveTake';
import { endSolo, needsSolo, soloPads } from './soloPads';
import { TakeTrigger } from './TakeTrigger';

const START_TIMEOUT_MS = 8000;

/** `overdue`: still armed, but no Start arrived within the timeout. `finishing`: recording the tails after Stop. */
type TakePhase = 'preparing' | 'armed' | 'overdue' | 'recording' | 'finishing';

export interface TakeStatus {
  bounceId: BounceId;
  stemLabel: string;
  phase: TakePhase;
  isManual: boolean;
  /** Since the start, in tenths of a second. */
  elapsed: Seconds;
}

type TakeContext = Pick<
  CoreContext,
  'bounces' | 'inputMonitor' | 'link' | 'padOverrides' | 'services'
> &
  MatchContext;

/** Records one real-time pass at a time into a stem of a saved bounce. */
export class TakeRecorder {
  private readonly changes = new Listeners();
  private status: TakeStatus | null = null;
  private trigger: TakeTrigger | null = null;

  readonly onChange = this.changes.add;
  readonly getStatus = (): TakeStatus | null => this.status;

  constructor(private readonly context: TakeContext) {}

  /** Solos the stem, waits for Start, records until Stop and restores the volumes. Resolves with the updated stem. */
  async recordTake(record: BounceRecord, stem: Stem, job: Job): Promise<Stem> {
    const { bounces, inputMonitor } = this.context;
    if (this.status) {
      throw new AppError(
        'refused',
        'Another take is being recorded. Finish or cancel it first.',
      );
    }
    this.setStatus({
      bounceId: record.id,
      stemLabel: stem.label,
      phase: 'preparing',
      isManual: false,
      elapsed: 0,
    });
    const releaseInput = inputMonitor.acquire();
    try {
      const device = await inputMonitor.waitUntilOpen();
      await this.prepareUnit(record, stem);
      await job.checkpoint();
      return await saveTake(
        bounces,
        record,
        stem,
        await this.recordFile(record, device, job),
      );
    } finally {
      releaseInput();
      await endSolo(this.context);
      this.setStatus(null);
    }
  }

  startManually(): void {
    this.trigger?.startManually();
  }

  stopManually(): void {
    this.trigger?.stopManually();
  }

  private async prepareUnit(record: BounceRecord, stem: Stem): Promise<void> {
    const { home, frameCount, bitDepth } = record;
    if (!home) {
      throw new AppError(
        'refused',
        'Only a project on a unit can be recorded in real time.',
      );
    }
    await requireOpenProject(this.context.link, home);
    await requireMatchingProject(this.context, home, record, stem);
    await requireFreeSpace(
      this.context.services.files,
      frameCount * getFrameSize(bitDepth),
    );
    if (needsSolo(stem.pads)) {
      await soloPads(this.context, home, stem.pads);
    }
  }

  private async recordFile(
    record: BounceRecord,
    device: InputDevice,
    job: Job,
  ): Promise<RecordedTake> {
    const { bounces, inputMonitor, link, services } = this.context;
    const queue = new BlockQueue(inputMonitor, services);
    const trigger = new TakeTrigger(link, services.clock);
    const unsubscribe = link.onStatus(({ state }) => {
      if (state !== 'connected') {
        queue.end();
      }
    });
    const armTime = services.clock.now();
    const onBlock = (): void => {
      const progress = this.getProgress(trigger, armTime);
      this.setStatus(this.status && { ...this.status, ...progress });
      job.onProgress(
        Math.min(
          1,
          (progress.elapsed * BOUNCE_SAMPLE_RATE) /
            Math.max(1, record.frameCount),
        ),
      );
    };
    const exactFrameCount = record.ending === 'cut' ? record.frameCount : null;
    // The bounce's gain keeps a take in balance with rendered stems.
    const settings = {
      path: bounces.createFilePath(),
      bitDepth: record.bitDepth,
      gain: record.gain,
    };
    let isComplete = false;
    this.trigger = trigger;
    try {
      const file = await WavFileWriter.writeFile(
        services.files,
        settings,
        async writer => {
          isComplete = await captureTake({
            queue,
            trigger,
            writer,
            signal: job.signal,
            exactFrameCount,
            onBlock,
          });
        },
      );
      return {
        file,
        device,
        isComplete,
        isManual: trigger.isManual,
        playedDuration: trigger.getPlayedDuration(),
      };
    } finally {
      this.trigger = null;
      trigger.dispose();
      queue.end();
      unsubscribe();
    }
  }

  private getProgress(
    { triggerTime, stopTime, isManual }: TakeTrigger,
    armTime: Milliseconds,
  ): Pick<TakeStatus, 'phase' | 'isManual' | 'elapsed'> {
    const now = this.context.services.clock.now();
    if (triggerTime === null) {
      return {
        phase: now - armTime < START_TIMEOUT_MS ? 'armed' : 'overdue',
        isManual,
        elapsed: 0,
      };
    }
    const elapsed = Math.floor(((stopTime ?? now) - triggerTime) / 100) / 10;
    return {
      phase: stopTime === null ? 'recording' : 'finishing',
      isManual,
      elapsed,
    };
  }

  private setStatus(status: TakeStatus | null): void {
    if (!isEqual(status, this.status)) {
      this.status = status;
      this.changes.emit();
    }
  }
}
