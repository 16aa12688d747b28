import type { ProjectNumber, Serial } from '../../types/ids';
import type { Context } from '../Context';
import { requireUnit } from './connectedUnit';
import { ProjectSwitch } from './ProjectSwitch';
import { UnitVisit } from './UnitVisit';

export interface VisitOutcome<Result> {
  result: Result;
  /** The project that the user had open, if the unit could not be switched back to it. */
  leftShut: ProjectNumber | null;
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
