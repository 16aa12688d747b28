import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { PlayButton } from '../../../components/PlayButton';
import { Sheet } from '../../../components/Sheet';
import { Slider } from '../../../components/Slider';
import { Stepper } from '../../../components/Stepper';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { formatDuration } from '../../../text/quantities';
import type { Seconds } from '../../../types/units';
import { cropUpload } from '../../../workflows/samples/prepareUploads';
import { createFileFrameSource } from '../../../workflows/samples/previewAudio';
import type { OversizedStatus } from '../../../workflows/samples/UploadQueue';
import { CropOverview } from './CropOverview';

interface Props {
  id: string;
  title: string;
  status: OversizedStatus;
  onClose: () => void;
}

const TIME_STEP: Seconds = 0.1;

/** Example: "1:27.5". */
function formatPosition(time: Seconds): string {
  const tenths = Math.round(time * 10);
  return `${formatDuration(Math.floor(tenths / 10))}.${tenths % 10}`;
}

export function CropSheet({ id, title, status, onClose }: Props): ReactElement {
  const context = useWorkflows();
  const { source, maxFrameCount } = status;
  const sampleRate = Math.round(source.sampleRate);
  const maxLength = maxFrameCount / sampleRate;
  const [start, setStart] = useState<Seconds>(0);
  const [length, setLength] = useState<Seconds>(maxLength);
  const from = Math.round(start * sampleRate);
  const range = {
    from,
    to: Math.min(source.frameCount, from + Math.round(length * sampleRate)),
  };
  const startProps = {
    value: start,
    min: 0,
    max: Math.floor(source.frameCount / sampleRate - TIME_STEP),
    step: TIME_STEP,
    format: formatPosition,
    onChange: setStart,
  };

  function handleCrop(): void {
    onClose();
    cropUpload(context, id, status, range);
  }

  return (
    <Sheet
      visible
      title={`Crop ${title}`}
      subtitle={`Choose up to ${maxLength} seconds. The original is kept.`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <PlayButton
            id={`crop/${id}`}
            name="the chosen part"
            label="Play"
            load={() => ({
              kind: 'frames',
              source: createFileFrameSource(source),
              range,
            })}
          />
          <Button
            label="Keep this part"
            variant="primary"
            onPress={handleCrop}
          />
        </ButtonRow>
      }
    >
      <CropOverview file={source} range={range} />
      <Slider label="Start" {...startProps} onCommit={setStart} />
      <Stepper label="Exact start" {...startProps} />
      <Slider
        label="Length"
        value={length}
        min={TIME_STEP}
        max={maxLength}
        step={TIME_STEP}
        format={value => `${value.toFixed(1)}s`}
        onChange={setLength}
        onCommit={setLength}
      />
    </Sheet>
  );
}
