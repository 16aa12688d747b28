import { useCallback, useEffect, useState } from 'react';
import type { Project } from '../music/project';
import type { EarlierVersion } from '../storage/EarlierVersionStore';
import { idOfHome } from '../storage/ProjectStore';
import { toFailure, type Failure } from '../types/errors';
import {
  listEarlierVersions,
  loadEarlierVersion,
} from '../workflows/projects/earlierVersions';
import { useAsyncValue } from './useAsyncValue';
import { useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

/** Both fields are absent while loading. */
interface VersionList {
  versions?: EarlierVersion[];
  failure?: Failure;
}

export interface VersionComparison {
  /** Null until it has loaded. */
  earlier: Project | null;
  /** The project in the same slot as last read, without staged edits. */
  current?: Project;
  failure: Failure | null;
}

export function useEarlierVersions(): VersionList {
  const context = useWorkflows();
  // Only jobs store versions, so the list is reloaded whenever one starts or ends.
  const jobCount = useAppSelector(state => state.jobs.length);
  const [list, setList] = useState<VersionList>({});
  useEffect(() => {
    listEarlierVersions(context).then(
      versions => setList({ versions }),
      error => setList({ failure: toFailure(error) }),
    );
  }, [context, jobCount]);
  return list;
}

export function useVersionComparison(
  version: EarlierVersion,
): VersionComparison {
  const context = useWorkflows();
  const projectId = idOfHome(version.home);
  const current = useAppSelector(
    state => state.projects.views[projectId]?.draft?.stored,
  );
  const { latest, failure } = useAsyncValue(
    useCallback(async () => {
      const [earlier] = await Promise.all([
        loadEarlierVersion(context, version),
        context.drafts.load(projectId),
      ]);
      return { versionId: version.id, earlier };
    }, [context, projectId, version]),
  );

  // A recycled list row still holds the result for its previous version.
  const earlier = latest?.versionId === version.id ? latest.earlier : null;
  return { earlier, current, failure };
}
