import { isSafeProject } from '../../formats/project/checkProject';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import type { UnitFiles, UnitInfo } from '../../services/DeviceLink';
import { idOfHome } from '../../storage/ProjectStore';
import { AppError } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import type { Context } from '../Context';
import { writeTargetOf } from '../drafts/writeTarget';
import { adoptReading } from './adoptReading';

/**
 * Moves the unit off a project and back. The unit saves its open project by itself, late, so
 * an open project is stale to read and unsafe to write.
 */
export class ProjectSwitch {
  private currentProject: ProjectNumber;
  /** The project that the user had open. */
  userProject: ProjectNumber;
  private isOpenedByJob = false;

  constructor(
    private readonly context: Context,
    private readonly files: UnitFiles,
    private readonly unit: UnitInfo,
  ) {
    const { switched } = context.units.get(unit.serial);
    this.currentProject = unit.openProject;
    // A job that was cut short left the unit on a spare project.
    this.userProject =
      switched?.to === unit.openProject ? switched.from : unit.openProject;
  }

  /** A project that this job opened a moment ago has nothing unsaved, so it can be read as it is. */
  async leaveToRead(project: ProjectNumber): Promise<void> {
    if (!this.isOpenedByJob && this.unit.model !== null) {
      await this.leave(project);
    }
  }

  async leave(project: ProjectNumber): Promise<void> {
    await this.detectManualSwitch();
    if (this.currentProject !== project) {
      return;
    }
    const spare = await this.findSpare();
    await this.context.units.update(this.unit.serial, {
      switched: { from: this.userProject, to: spare },
      spareProject: spare,
    });
    await this.files.openProject(spare);
    this.currentProject = spare;
    this.isOpenedByJob = true;
  }

  /** Resolves false if the user's project must stay closed, because a write of it is unverified. */
  async switchBack(): Promise<boolean> {
    await this.detectManualSwitch();
    if (this.currentProject !== this.userProject) {
      if (this.hasPendingWrite(this.userProject)) {
        // A write that was refused at its start has left the project as it was.
        await adoptReading(
          this.context,
          this.unit,
          this.userProject,
          await this.files.readProject(this.userProject),
        );
      }
      if (this.hasPendingWrite(this.userProject)) {
        return false;
      }
      await this.files.openProject(this.userProject);
      this.currentProject = this.userProject;
    }
    if (this.context.units.get(this.unit.serial).switched) {
      await this.context.units.update(this.unit.serial, { switched: null });
    }
    return true;
  }

  /** The unit does not report it, and the user may do it at any time during a long job. */
  private async detectManualSwitch(): Promise<void> {
    const { openProject } = await this.files.info();
    if (openProject !== this.currentProject) {
      this.currentProject = openProject;
      this.userProject = openProject;
      this.isOpenedByJob = false;
    }
  }

  private hasPendingWrite(number: ProjectNumber): boolean {
    const record = this.context.drafts.record(
      idOfHome({ serial: this.unit.serial, number }),
    );
    return Boolean(record?.pending);
  }

  private async findSpare(): Promise<ProjectNumber> {
    const { spareProject } = this.context.units.get(this.unit.serial);
    // People fill a unit from project 1, so the last are the likeliest to be quick to read.
    const fromLast = numbersUpTo(PROJECT_COUNT).reverse();
    for (const candidate of new Set([
      spareProject ?? PROJECT_COUNT,
      ...fromLast,
    ])) {
      if (
        candidate !== this.currentProject &&
        !this.hasPendingWrite(candidate) &&
        (await this.passesChecks(candidate))
      ) {
        return candidate;
      }
    }
    throw new AppError(
      'unsafeProject',
      `Project ${this.currentProject} is open on the unit, and no other project there is safe for Padloft to switch to. Open another one on the unit, then try again.`,
    );
  }

  /** A bad project crashes the unit when it is opened, so it is read and checked every time. */
  private async passesChecks(project: ProjectNumber): Promise<boolean> {
    const bytes = await this.files.readProject(project);
    return isSafeProject(bytes, writeTargetOf(this.context.units, this.unit));
  }
}
