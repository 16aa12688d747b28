import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { AppError, hasCode } from '../../types/errors';
import type { ProjectNumber, Serial } from '../../types/ids';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import {
  adoptReading,
  beginAdoption,
  type Adoption,
} from '../unit/adoptReading';
import { requireUnit } from '../unit/connectedUnit';
import { visitUnit } from '../unit/visitUnit';

/** Reads a project as the unit last saved it. Playback goes on. The link is free while the project is being stored. */
export function readSavedProject(
  context: Context,
  home: ProjectHome,
  options?: WorkOptions,
): Promise<Adoption> {
  return context.link.exclusive(async files => {
    const unit = requireUnit(context.link, home.serial);
    // Temporary pad values must not become the stored version of the project.
    if (context.padOverrides.hasOverrides(home)) {
      return { saved: Promise.resolve() };
    }
    return beginAdoption(
      context,
      unit,
      home.number,
      await files.readProject(home.number, options),
    );
  });
}

/**
 * Reads a project with its latest take. If it is open on the unit, playback stops. Resolves with
 * the project that the unit could not be switched back to, if any.
 */
export async function refreshProject(
  context: Context,
  home: ProjectHome,
  job: Job,
): Promise<ProjectNumber | null> {
  const { result, leftShut } = await visitUnit(context, home.serial, visit =>
    visit.readProject(
      home.number,
      job.part(0.2, 0.8, `Reading Project ${home.number}`),
    ),
  );
  if (!result.file) {
    throw new AppError(
      'damagedProject',
      `Project ${home.number} on the unit cannot be read. Padloft keeps the version that it last read.`,
    );
  }
  return leftShut;
}

async function readInBackground(
  context: Context,
  home: ProjectHome,
): Promise<void> {
  const { drafts, link, padOverrides } = context;
  if (padOverrides.hasOverrides(home)) {
    return;
  }
  const overrideRevision = padOverrides.revision;
  const before = drafts.record(idOfHome(home));
  const unit = requireUnit(link, home.serial);
  const bytes = await link.background.readProject(home.number);
  await link.exclusive(async () => {
    const now = drafts.record(idOfHome(home));
    // A write or a pad override since the request makes `bytes` stale.
    const isCurrent =
      now?.content === before?.content &&
      now?.pending === before?.pending &&
      (!now || padOverrides.revision === overrideRevision);
    if (isCurrent) {
      await adoptReading(context, unit, home.number, bytes);
    }
  });
}

/** Fills the project chooser behind whatever the user does, and resolves with the projects that are damaged. */
export async function readOtherProjects(
  context: Context,
  serial: Serial,
  except: ProjectNumber | null,
): Promise<ProjectNumber[]> {
  const damaged: ProjectNumber[] = [];
  for (const number of numbersUpTo(PROJECT_COUNT).filter(
    other => other !== except,
  )) {
    await context.prefetchGate.waitUntilOpen();
    try {
      await readInBackground(context, { serial, number });
    } catch (error) {
      if (!hasCode(error, 'damagedProject')) {
        throw error;
      }
      damaged.push(number);
    }
  }
  return damaged;
}
