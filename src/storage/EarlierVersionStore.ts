import type { KeptByApp } from '../music/keptByApp';
import type { ContentId, Model } from '../types/ids';
import type { IsoTime } from '../types/units';
import type { ProjectHome, ProjectId } from './ProjectStore';
import type { Records, Table } from './Records';
import { isEarlierVersion } from './recordValidators';

/** A project exactly as the unit held it just before the app wrote over it. */
export interface EarlierVersion {
  id: string;
  home: ProjectHome;
  model: Model;
  content: ContentId;
  kept: KeptByApp;
  /** What replaced it, such as "3 edits committed". */
  replacedBy: string;
  createdAt: IsoTime;
}

/** Derived from `content`, so that a retried write does not list the same version twice. */
export function getEarlierVersionId(
  projectId: ProjectId,
  content: ContentId,
): string {
  return `${projectId}/${content}`;
}

export function earlierVersionStore(records: Records): Table<EarlierVersion> {
  return records.table<EarlierVersion>({
    name: 'earlier_versions',
    isValid: isEarlierVersion,
    idOf: version => version.id,
    ownerOf: version => version.home.serial,
    contentsOf: version => [version.content],
  });
}
