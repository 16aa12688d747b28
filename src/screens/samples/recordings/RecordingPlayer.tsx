import type { ReactElement } from 'react';
import { useSoundPeaks } from '../../../hooks/useSoundPeaks';
import { useWorkflows } from '../../../hooks/useWorkflows';
import type { RecordingRecord } from '../../../storage/RecordingStore';
import { SamplePlayer } from '../SamplePlayer';

interface Props {
  recording: RecordingRecord;
}

export function RecordingPlayer({
  recording: { id, sound },
}: Props): ReactElement {
  const { sounds } = useWorkflows();
  const peaks = useSoundPeaks(sound);
  return (
    <SamplePlayer
      id={id}
      name="this recording"
      info={sound.info}
      peaks={peaks}
      load={async () => ({ kind: 'sound', sound: await sounds.get(sound) })}
    />
  );
}
