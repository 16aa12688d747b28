import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { Stepper } from '../../../components/Stepper';
import { useStage } from '../../../hooks/useStage';
import {
  getRangeLength,
  type IndexRange,
} from '../../../music/arrange/indexRange';
import {
  formatPositionRange,
  planRepeatPositions,
} from '../../../music/arrange/songEdits';
import { MAX_SONG_POSITIONS } from '../../../music/limits';

interface Props {
  range: IndexRange;
  positionCount: number;
  onClose: () => void;
}

const DEFAULT_PLAY_COUNT = 4;

export function RepeatSheet({
  range,
  positionCount,
  onClose,
}: Props): ReactElement {
  const stage = useStage();
  const length = getRangeLength(range);
  const maxPlayCount =
    1 + Math.floor((MAX_SONG_POSITIONS - positionCount) / length);
  const [playCount, setPlayCount] = useState(
    Math.min(DEFAULT_PLAY_COUNT, maxPlayCount),
  );
  const resultingCount = positionCount + length * (playCount - 1);

  function handleRepeat(): void {
    onClose();
    stage(project => planRepeatPositions(project, range, playCount));
  }

  return (
    <Sheet
      visible
      title={`Repeat ${formatPositionRange(range).toLowerCase()}`}
      subtitle={`The song will use ${resultingCount} of ${MAX_SONG_POSITIONS} positions.`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={`Play it ${playCount} times`}
            variant="primary"
            onPress={handleRepeat}
          />
        </ButtonRow>
      }
    >
      <Stepper
        label="Times in all"
        value={playCount}
        min={2}
        max={maxPlayCount}
        format={value => `${value} times in all`}
        onChange={setPlayCount}
      />
    </Sheet>
  );
}
