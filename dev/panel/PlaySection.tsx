import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState, type ReactElement } from 'react';
import { Row } from '../../src/components/Row';
import { RowGroup } from '../../src/components/RowGroup';
import { Stepper } from '../../src/components/Stepper';
import { Switch } from '../../src/components/Switch';
import { scenesOf } from '../../src/music/blankProject';
import { PROJECT_COUNT } from '../../src/music/limits';
import type { PatternId } from '../../src/types/ids';
import { recordTake } from '../rig/recordTake';
import type { SectionProps } from './SectionProps';

/** The stepper's value for the song, which comes before scene 1. */
const SONG_VALUE = 0;

export function PlaySection({ rig, config, unit }: SectionProps): ReactElement {
  const { contents, sampler, speaker } = unit;
  const [recordedPattern, setRecordedPattern] = useState<PatternId | null>(
    null,
  );
  const selection = speaker.getSelection();

  function handleSceneChange(value: number): void {
    speaker.select(value === SONG_VALUE ? 'song' : value);
    rig.notifyChange();
  }

  return (
    <RowGroup>
      <Row
        title="Open project"
        actions={
          <Stepper
            label="Open project"
            value={sampler.openProject}
            min={1}
            max={PROJECT_COUNT}
            onChange={project => sampler.switchProject(project)}
          />
        }
      />
      <Row
        title="Scene"
        actions={
          <Stepper
            label="Scene on the unit"
            value={selection === 'song' ? SONG_VALUE : selection}
            min={SONG_VALUE}
            max={scenesOf(contents.getProject()).length}
            format={value => (value === SONG_VALUE ? 'Song' : String(value))}
            onChange={handleSceneChange}
          />
        }
      />
      <Switch
        label="Playing"
        detail="Loops what the unit holds, without staged edits"
        value={sampler.isPlaying}
        onChange={isPlaying => (isPlaying ? sampler.play() : sampler.stop())}
      />
      <Switch
        label="Send clock"
        detail="Code 102, at the open project’s tempo"
        value={config.sendsClock}
        onChange={sendsClock => rig.changeRuntime({ sendsClock })}
      />
      <Row
        icon={CircleDot}
        title="Record a take"
        detail={
          recordedPattern
            ? `Recorded in ${recordedPattern}. Refresh or Commit finds it.`
            : 'A few hits that the app is not told about'
        }
        trailing={null}
        onPress={() => setRecordedPattern(recordTake(unit))}
      />
    </RowGroup>
  );
}
