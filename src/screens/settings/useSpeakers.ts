import { useCallback, useEffect, useState } from 'react';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { Speaker } from '../../services/AudioOutput';

export interface SpeakerList {
  /** Empty where the system chooses the output, and until the user allows the listing. */
  speakers: readonly Speaker[];
  refreshSpeakers(): Promise<void>;
}

/** Lists on mount, and whenever a device is added or removed. */
export function useSpeakers(): SpeakerList {
  const { speakerSelector } = useWorkflows().services.audioOutput;
  const [speakers, setSpeakers] = useState<readonly Speaker[]>([]);
  const refreshSpeakers = useCallback(async () => {
    if (speakerSelector) {
      setSpeakers(await speakerSelector.listSpeakers());
    }
  }, [speakerSelector]);

  useEffect(() => {
    refreshSpeakers();
    return speakerSelector?.onSpeakersChange(refreshSpeakers);
  }, [speakerSelector, refreshSpeakers]);

  return { speakers, refreshSpeakers };
}
