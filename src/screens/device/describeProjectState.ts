import { hasMusic } from '../../music/backup';
import { scenesOf } from '../../music/blankProject';
import { slotsUsed } from '../../music/pads';
import type { Project } from '../../music/project';
import { count, formatTempo } from '../../text/quantities';
import type { Tone } from '../../theme';
import type { ProjectView } from '../../workflows/drafts/Drafts';

interface ProjectState {
  /** Most important first, since a narrow card shows only one. */
  details: string[];
  tone: Tone;
  /** True only for a project that was read, is empty and has no staged edit. */
  isEmpty?: boolean;
}

function describeContents(project: Project): string[] {
  if (!hasMusic(project)) {
    return ['Empty'];
  }
  return [
    `${formatTempo(project.tempo)} BPM`,
    project.hasLiveLoops
      ? 'live loops'
      : count(scenesOf(project).length, 'scene'),
    count(slotsUsed(project).length, 'sound'),
  ];
}

export function describeProjectState(
  view: ProjectView | undefined,
  hasReadFailed: boolean,
): ProjectState {
  if (view?.record.notWritten) {
    return { details: ['Needs Retry'], tone: 'warning' };
  }
  if (hasReadFailed) {
    return { details: ['Not read'], tone: 'bad' };
  }
  if (!view?.draft) {
    return { details: ['Not read yet'], tone: 'soft' };
  }
  const contents = describeContents(view.draft.staged);
  return view.editCount > 0
    ? { details: [`${view.editCount} to commit`, ...contents], tone: 'accent' }
    : {
        details: contents,
        tone: 'soft',
        isEmpty: !hasMusic(view.draft.staged),
      };
}
