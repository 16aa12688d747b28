import { findUniqueName } from '../../text/uniqueName';
import type { RootState } from '../store';

/** A variant of `baseName` that no project has. */
export function selectUniqueProjectName(
  state: RootState,
  baseName: string,
): string {
  const usedNames = Object.values(state.projects.views).flatMap(
    view => view?.record.name ?? [],
  );
  return findUniqueName(baseName, usedNames);
}
