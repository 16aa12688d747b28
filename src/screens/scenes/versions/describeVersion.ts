import { format } from 'date-fns/format';
import { compareProjects } from '../../../music/compare/compareProjects';
import type { VersionComparison } from '../../../hooks/useEarlierVersions';
import type { EarlierVersion } from '../../../storage/EarlierVersionStore';
import { count } from '../../../text/quantities';

export function formatVersionTime({ createdAt }: EarlierVersion): string {
  return format(createdAt, 'd MMM yyyy, HH:mm');
}

export function summariseComparison({
  earlier,
  current,
  failure,
}: VersionComparison): string {
  if (failure) {
    return 'Cannot be read';
  }
  if (!earlier) {
    return 'Reading';
  }
  if (!current) {
    return 'Connect its unit to compare';
  }
  const differenceCount = compareProjects(
    { project: earlier, sounds: {}, where: 'then' },
    { project: current, sounds: {}, where: 'now' },
  ).length;
  return differenceCount === 0
    ? 'Same as now'
    : `${count(differenceCount, 'difference')} from now`;
}
