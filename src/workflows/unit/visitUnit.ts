import type { DeviceLink, UnitInfo } from '../../services/DeviceLink';
import { createNoDeviceError } from '../../text/unitErrors';
import { AppError } from '../../types/errors';
import type { ProjectNumber, Serial } from '../../types/ids';
import type { Context } from '../Context';
import { ProjectSwitch } from './ProjectSwitch';
import { UnitVisit } from './UnitVisit';

export interface VisitOutcome<Result> {
  result: Result;
  /** The project that the user had open, if the unit could not be switched back to it. */
  leftShut: ProjectNumber | null;
}

/** The connected unit, which must be the one with this serial number if one is given. */
export function requireUnit(link: DeviceLink, serial?: Serial): UnitInfo {
  const status = link.status();
  if (status.state !== 'connected') {
    throw createNoDeviceError();
  }
  if (serial !== undefined && status.unit.serial !== serial) {
    throw new AppError(
      'otherUnit',
      `This belongs to another unit. Connect the one with serial number ${serial}.`,
    );
  }
  return status.unit;
}

/** Lets a job that will write fail before it stops the unit's playback for nothing. */
export function requireWritableUnit(
  link: DeviceLink,
  serial?: Serial,
): UnitInfo {
  const unit = requireUnit(link, serial);
  const status = link.status();
  if (status.state === 'connected' && status.restart) {
    throw new AppError('needsRestart', 'Switch the unit off and on first.');
  }
  return unit;
}

/** Gives `work` the unit to itself, and afterwards reopens the project that the user had open. */
export function visitUnit<Result>(
  context: Context,
  serial: Serial,
  work: (visit: UnitVisit) => Promise<Result>,
): Promise<VisitOutcome<Result>> {
  return context.link.exclusive(async files => {
    requireUnit(context.link, serial);
    const unit = await files.info();
    const projectSwitch = new ProjectSwitch(context, files, unit);
    // Failing to switch back undoes nothing, and must not hide why the work failed.
    const switchBack = (): Promise<boolean> =>
      projectSwitch.switchBack().catch(() => false);
    try {
      const result = await work(
        new UnitVisit(context, projectSwitch, files, unit),
      );
      // Queued behind this visit. It reapplies the overrides that reads suspended.
      context.padOverrides.trySyncPads();
      return {
        result,
        leftShut: (await switchBack()) ? null : projectSwitch.userProject,
      };
    } catch (error) {
      // Overrides must not be reapplied to a project whose write may be incomplete.
      context.padOverrides.clearAllLayers();
      await switchBack();
      throw error;
    }
  });
}
