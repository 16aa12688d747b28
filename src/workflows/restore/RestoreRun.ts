import { estimateWriteTime } from '../../music/restore/cost';
import {
  RestoreStore,
  type RestoreDirection,
  type RestoreRecord,
  type RestoreSummary,
} from '../../storage/RestoreStore';
import { AppError, hasCode, toFailure } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';
import { buildSoundOperations } from './buildSoundOperations';
import { hasSameMusic, type ProjectStep } from './planProjectSteps';
import type { RestoreSteps } from './planSteps';
import { runOperations, type Operation } from './runOperations';

/** A project is also read before and after its write. */
const PROJECT_TIME_FACTOR = 2;

export interface FinishedRun {
  state: 'finished';
  restoreId: string;
  subject: string;
  direction: RestoreDirection;
  /** Slots whose audio was written but whose settings the unit did not fully accept. */
  rejectedSettings: Slot[];
  skippedProjects: ProjectNumber[];
}

/** One execution of `steps`. The record is durably unfinished from before the first write until after the last. */
export class RestoreRun {
  constructor(
    private readonly context: Context,
    private readonly visit: UnitVisit,
    private record: RestoreRecord,
    private readonly steps: RestoreSteps,
  ) {}

  async execute(job: Job): Promise<FinishedRun> {
    const { context, visit, steps } = this;
    const rejectedSettings: Slot[] = [];
    // Sounds come first, so that no written project references a sound that is still missing.
    const operations = [
      ...buildSoundOperations(context, visit.files, steps, slot =>
        rejectedSettings.push(slot),
      ),
      ...steps.projects.writes.map(step => this.buildProjectOperation(step)),
    ];

    await job.checkpoint();
    await this.saveSummary({ status: 'unfinished', failure: null });
    try {
      await runOperations(operations, job);
      await context.soundCache.list({
        serial: steps.unit.serial,
        files: visit.files,
      });
    } catch (error) {
      if (!hasCode(error, 'cancelled')) {
        // The record is already unfinished; failing to add the cause must not hide `error`.
        await this.saveSummary({ failure: toFailure(error) }).catch(() => {});
      }
      throw error;
    }
    await this.saveSummary({ status: 'finished' });
    job.part(1, 1, 'Finishing');

    const { id: restoreId, subject, direction } = this.record.summary;
    return {
      state: 'finished',
      restoreId,
      subject,
      direction,
      rejectedSettings,
      skippedProjects: steps.projects.skipped,
    };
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
    const { direction, sourceTitle, startedProjects } = this.record.summary;
    const reason =
      direction === 'apply'
        ? `Restore from “${sourceTitle}”`
        : 'Restore undone';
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

  private saveSummary(changes: Partial<RestoreSummary>): Promise<void> {
    this.record = {
      ...this.record,
      summary: { ...this.record.summary, ...changes },
    };
    return new RestoreStore(this.context.records).writeRecord(this.record);
  }
}
