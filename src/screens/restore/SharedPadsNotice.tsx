import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { getNumberedEntries, hasMusic } from '../../music/backup';
import { omitRestoredScenes } from '../../music/restore/sideEffects';
import { formatNames } from '../../text/sentences';
import type { PlanOptionsProps } from './SoundOptions';

/** Warns that a scene's old sounds change the project's other scenes, and offers an empty project. */
export function SharedPadsNotice({
  plan,
  projects,
  request,
  onChange,
  disabled,
}: PlanOptionsProps): ReactElement | null {
  const write = plan.writes.find(({ scenes }) => scenes.length > 0);
  if (request.kind !== 'parts' || !request.includeOldSounds || !write) {
    return null;
  }
  const otherScenes = plan.changedScenes
    .filter(({ project }) => project === write.to)
    .flatMap(changedScenes => omitRestoredScenes(changedScenes, plan.writes));
  if (otherScenes.length === 0) {
    return null;
  }
  const actions = getNumberedEntries(projects)
    .filter(([, project]) => !hasMusic(project))
    .slice(0, 1)
    .map(([to]) => ({
      label: `Use empty Project ${to}`,
      disabled,
      onPress: () => onChange({ ...request, to }),
    }));
  return (
    <Notice
      tone="warning"
      message={`Scenes share their pads, so the old sounds also change ${formatNames('scene', otherScenes)}.`}
      actions={actions}
    />
  );
}
