import type { DeviceLink } from '../../services/DeviceLink';
import type { ProjectId } from '../../storage/ProjectStore';

/** The projects read since the unit was connected. No other install can have a later reading of them. */
export class FreshReadings {
  private readonly projectIds = new Set<ProjectId>();

  constructor(link: DeviceLink) {
    link.onStatus(({ state }) => {
      if (state !== 'connected') {
        this.projectIds.clear();
      }
    });
  }

  addProject(id: ProjectId): void {
    this.projectIds.add(id);
  }

  hasProject(id: ProjectId): boolean {
    return this.projectIds.has(id);
  }
}
