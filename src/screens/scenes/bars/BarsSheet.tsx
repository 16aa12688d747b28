import { useState, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { useDraft } from '../../../hooks/useProject';
import { findSharedGroups } from '../../../music/arrange/makeUnique';
import { describeBarLimit } from '../../../music/bars/barLimits';
import { getTargetBars } from '../../../music/bars/planBars';
import { scenesOf } from '../../../music/blankProject';
import { patternId } from '../../../music/patterns';
import type { Project } from '../../../music/project';
import { getScene, getSceneName } from '../../../music/scenes';
import { count, listed } from '../../../text/quantities';
import { GROUPS, type Group, type SceneNumber } from '../../../types/ids';
import { LengthControls } from './LengthControls';
import { SingleBarControls } from './SingleBarControls';

interface Props {
  visible: boolean;
  onClose: () => void;
  scene: SceneNumber;
  /** The group whose pattern is selected initially. Without it, the whole scene is. */
  group?: Group;
}

function OpenBarsSheet({
  project,
  scene,
  group: initialGroup,
  ...sheet
}: Props & { project: Project }): ReactElement {
  const [group, setGroup] = useState(initialGroup);
  const { patterns, signature } = getScene(project, scene);
  const target = { scene, group };
  const patternOptions = GROUPS.map(value => {
    const label = patternId(value, patterns[value]);
    return { value, label, name: `Pattern ${label}` };
  });
  const sharedIds = findSharedGroups(project, scene)
    .filter(sharedGroup => group === undefined || sharedGroup === group)
    .map(sharedGroup => patternId(sharedGroup, patterns[sharedGroup]));
  return (
    <Sheet
      title={`Bars of ${getSceneName(project, scene)}`}
      subtitle={`${count(getTargetBars(project, target), 'bar')} now. ${describeBarLimit(signature)}`}
      {...sheet}
    >
      <Segmented<Group | undefined>
        role="radio"
        label="Change the bars of"
        options={[
          { value: undefined, label: 'Scene', name: 'Whole scene' },
          ...patternOptions,
        ]}
        value={group}
        onChange={setGroup}
      />
      <SingleBarControls project={project} target={target} />
      <LengthControls project={project} target={target} />
      {sharedIds.length > 0 && (
        <Notice
          message={`Other scenes also play ${listed(sharedIds)}. They stay as they are: this scene gets its own copy of what changes.`}
        />
      )}
    </Sheet>
  );
}

/** Extends, doubles, inserts and removes the bars of a scene or of one of its patterns. */
export function BarsSheet(props: Props): ReactElement | null {
  const project = useDraft()?.staged;
  if (!props.visible || !project || props.scene > scenesOf(project).length) {
    return null;
  }
  return <OpenBarsSheet project={project} {...props} />;
}
