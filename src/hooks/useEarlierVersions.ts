import { useEffect, useState } from 'react';
import type { Project } from '../music/project';
import type { EarlierVersion } from '../storage/EarlierVersionStore';
import { idOfHome } from '../storage/ProjectStore';
import { toFailure, type Failure } from '../types/errors';
import {
  listEarlierVersions,
  loadEarlierVersion,
} from '../workflows/projects/earlierVersions';
import { useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

/** Both fields are absent while loading. */
interface VersionList {
  versions?: EarlierVersion[];
  failure?: Failure;
}

export interface VersionComparison {
  /** Absent while loading and after a failure. */
  earlier?: Project;
  /** The project in the same slot as last read, without staged edits. */
  current?: Project;
  failure?: Failure;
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
  const [result, setResult] = useState<
    VersionComparison & { versionId?: string }
  >({});
  useEffect(() => {
    let isStale = false;
    Promise.all([
      loadEarlierVersion(context, version),
      context.drafts.load(projectId),
    ])
      .then(
        ([earlier]) => ({ earlier }),
        error => ({ failure: toFailure(error) }),
      )
      .then(
        loaded => !isStale && setResult({ ...loaded, versionId: version.id }),
      );
    return () => {
      isStale = true;
    };
  }, [context, projectId, version]);
  // A recycled list row still holds the result for its previous version.
  return result.versionId === version.id ? { ...result, current } : { current };
}
