import equal from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { Dropdown } from '../../components/Dropdown';
import { GroupPicker } from '../../components/GroupPicker';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { scenesOf } from '../../music/blankProject';
import { numbersUpTo } from '../../music/limits';
import { getAdoptableTiming } from '../../music/midi/planMidiImport';
import {
  isNote,
  patternAt,
  patternId,
  scenesUsing,
} from '../../music/patterns';
import type { Project } from '../../music/project';
import { getScene, getSceneName } from '../../music/scenes';
import { formatSignature } from '../../music/time';
import { count, formatTempo } from '../../text/quantities';
import { formatSceneNumbers } from '../../text/sceneNumbers';
import type { MidiImportForm } from './useMidiImport';

interface Props {
  project: Project;
  form: MidiImportForm;
}

export function ImportDestination({
  project,
  form: { request, changeOptions },
}: Props): ReactElement {
  const { sceneNumber, group } = request;
  const scene = getScene(project, sceneNumber);
  const id = patternId(group, scene.patterns[group]);
  const noteCount = patternAt(project, id).events.filter(isNote).length;
  const otherScenes = scenesUsing(project, id).filter(
    number => number !== sceneNumber,
  );
  const { tempo, signature } = getAdoptableTiming(project, request);
  const hasOtherTiming =
    formatTempo(tempo) !== formatTempo(project.tempo) ||
    !equal(signature, scene.signature);
  const sceneOptions = numbersUpTo(scenesOf(project).length).map(value => ({
    value,
    label: getSceneName(project, value),
  }));

  return (
    <Section title={`Goes to pattern ${id}`}>
      {sceneOptions.length > 1 && (
        <Dropdown
          label="Scene"
          options={sceneOptions}
          value={sceneNumber}
          onChange={value => changeOptions({ sceneNumber: value })}
        />
      )}
      <GroupPicker
        value={group}
        onChange={value => changeOptions({ group: value })}
      />
      {otherScenes.length > 0 && (
        <Text
          variant="small"
          tone="soft"
        >{`Also used in ${formatSceneNumbers(otherScenes)}`}</Text>
      )}
      {(noteCount > 0 || hasOtherTiming) && (
        <RowGroup>
          {noteCount > 0 && (
            <Switch
              label={`Keep its ${count(noteCount, 'note')}`}
              value={request.keepsNotes}
              onChange={keepsNotes => changeOptions({ keepsNotes })}
            />
          )}
          {hasOtherTiming && (
            <Switch
              label="Use the file’s timing"
              detail={`${formatTempo(tempo)} BPM · ${formatSignature(signature)}`}
              value={request.adoptsTiming}
              onChange={adoptsTiming => changeOptions({ adoptsTiming })}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
