import { formatSlot } from '../../music/backup';
import { estimateWriteTime } from '../../music/restore/cost';
import {
  getJournalWording,
  type JournalKind,
} from '../../music/restore/journalWording';
import {
  RestoreStore,
  type RestoreDirection,
  type RestoreRecord,
  type RestoreSummary,
} from '../../storage/RestoreStore';
import { capitalize } from '../../text/sentences';
import { AppError, hasCode, toFailure } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { requireWritableUnit } from '../unit/connectedUnit';
import type { UnitVisit } from '../unit/UnitVisit';
import { buildSoundOperations } from './buildSoundOperations';
import { storeCommitResult } from './localCommit';
import { hasSameMusic, type ProjectStep } from './planProjectSteps';
import { getMetadataChecksum } from './planSoundSteps';
import type { RestoreSteps } from './planSteps';
import { runOperations, type Operation } from './runOperations';

/** A project is also read before and after its write. */
const PROJECT_TIME_FACTOR = 2;

export interface FinishedRun {
  state: 'finished';
  restoreId: string;
  kind: JournalKind;
  subject: string;
  direction: RestoreDirection;
  /** Slots whose audio was written but whose settings the unit did not fully accept. */
  rejectedSettings: Slot[];
  skippedProjects: ProjectNumber[];
}

function formatWriteReason({
  kind,
  direction,
  subject,
  sourceTitle,
}: RestoreSummary): string {
  const { noun, pastTense } = getJournalWording(kind);
  if (direction === 'revert') {
    return `${capitalize(noun)} undone`;
  }
  return kind === 'restore'
    ? `Restore from “${sourceTitle}”`
    : `${pastTense} ${subject}`;
}

/** One execution of `steps`. The record is durably unfinished from before the first write until after the last. */
export class RestoreRun {
  private readonly rejectedSettings: Slot[] = [];

  constructor(
    private readonly context: Context,
    private readonly visit: UnitVisit,
    private record: RestoreRecord,
    private readonly steps: RestoreSteps,
  ) {}

  async execute(job: Job): Promise<FinishedRun> {
    const { context, visit, steps } = this;
    const operations = this.buildOperations();
    await job.checkpoint();
    // A read that preceded this run may have cut a stream.
    requireWritableUnit(context.link);
    this.clearMetadataChecksums();
    await this.saveSummary({ status: 'unfinished', failure: null });
    try {
      await runOperations(operations, job);
      await context.soundCache.list({
        serial: steps.unit.serial,
        files: visit.files,
      });
      await storeCommitResult(context, this.record.summary);
    } catch (error) {
      if (!hasCode(error, 'cancelled')) {
        // The record is already unfinished; failing to add the cause must not hide `error`.
        await this.saveSummary({ failure: toFailure(error) }).catch(() => {});
      }
      throw error;
    }
    this.setMetadataChecksums();
    await this.saveSummary({ status: 'finished' });
    job.part(1, 1, 'Finishing');

    const { id: restoreId, kind, subject, direction } = this.record.summary;
    return {
      state: 'finished',
      restoreId,
      kind,
      subject,
      direction,
      rejectedSettings: this.rejectedSettings,
      skippedProjects: steps.projects.skipped,
    };
  }

  private buildOperations(): Operation[] {
    const { context, visit, steps } = this;
    const { removals, writes, deferredUploads } = buildSoundOperations(
      context,
      visit.files,
      steps,
      slot => this.handleRejectedSettings(slot),
    );
    const projectWrites = steps.projects.writes.map(step =>
      this.buildProjectOperation(step),
    );
    // Where memory allows, sounds precede projects, so that no written project references a missing sound.
    const transfers = [...writes, ...projectWrites, ...deferredUploads];
    // A move deletes its originals last. A restore deletes first, because it may need the memory.
    return this.record.summary.kind === 'move'
      ? [...transfers, ...removals]
      : [...removals, ...transfers];
  }

  private handleRejectedSettings(slot: Slot): void {
    if (this.record.summary.kind === 'move') {
      throw new AppError(
        'notVerified',
        `The sampler did not take all settings of the copy in slot ${formatSlot(slot)}, so the original was kept.`,
      );
    }
    this.rejectedSettings.push(slot);
  }

  private buildProjectOperation(step: ProjectStep): Operation {
    return {
      label: `Writing Project ${step.number}`,
      estimatedTime:
        PROJECT_TIME_FACTOR * estimateWriteTime(step.file.bytes.length),
      run: job => this.writeProject(step, job),
    };
  }

  private async writeProject(
    { number, file, kept }: ProjectStep,
    job: Job,
  ): Promise<void> {
    const { startedProjects } = this.record.summary;
    const reason = formatWriteReason(this.record.summary);
    let isWriteStarted = false;
    // Stored in advance, because the app can be closed at any point of the write.
    await this.saveSummary({
      startedProjects: [...new Set([...startedProjects, number])],
    });
    try {
      await this.visit.rewriteProject(number, job, fresh => {
        // Uploads can take minutes, during which the user can record into the project.
        if (
          fresh.file &&
          !hasSameMusic(fresh.file, this.steps.unit.files[number])
        ) {
          throw new AppError(
            'conflict',
            `Project ${number} changed on the sampler meanwhile, so it was left as it is.`,
          );
        }
        isWriteStarted = true;
        return { bytes: file.bytes, original: file.bytes, reason, kept };
      });
    } finally {
      if (!isWriteStarted) {
        await this.saveSummary({ startedProjects });
      }
    }
  }

  /** An interrupted write leaves partial metadata, which must not count as the user's edit. */
  private clearMetadataChecksums(): void {
    const { uploads, updates } = this.steps.sounds;
    const metadataChecksums = { ...this.record.metadataChecksums };
    for (const { slot } of [...uploads, ...updates]) {
      delete metadataChecksums[slot];
    }
    this.record = { ...this.record, metadataChecksums };
  }

  /** Uses the metadata as read back, because a unit rounds, adds and rejects settings. */
  private setMetadataChecksums(): void {
    const { unit, sounds } = this.steps;
    const metadataChecksums = { ...this.record.metadataChecksums };
    for (const slot of sounds.filledSlots) {
      const sound = this.context.soundCache.lastSeen(unit.serial, slot);
      if (sound) {
        metadataChecksums[slot] = getMetadataChecksum(sound.info);
      }
    }
    this.record = { ...this.record, metadataChecksums };
  }

  private saveSummary(changes: Partial<RestoreSummary>): Promise<void> {
    this.record = {
      ...this.record,
      summary: { ...this.record.summary, ...changes },
    };
    return new RestoreStore(this.context.records).writeRecord(this.record);
  }
}
