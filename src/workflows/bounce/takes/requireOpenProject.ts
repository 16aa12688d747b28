import type { DeviceLink } from '../../../services/DeviceLink';
import type { ProjectHome } from '../../../storage/ProjectStore';
import { AppError } from '../../../types/errors';
import { requireUnit } from '../../unit/connectedUnit';

/** Rejects unless the unit would play the project at `home`. */
export async function requireOpenProject(
  link: DeviceLink,
  home: ProjectHome,
): Promise<void> {
  requireUnit(link, home.serial);
  const { openProject } = await link.info();
  if (openProject !== home.number) {
    throw new AppError(
      'refused',
      `The unit is on Project ${openProject}. Open Project ${home.number} on it, then arm again.`,
    );
  }
}
