import { useEffect, useState, useSyncExternalStore } from 'react';
import { measureChannelPeak } from '../formats/pcm/stereoPcm';
import type { InputStatus } from '../workflows/recording/InputMonitor';
import { useWorkflows } from './useWorkflows';

interface InputLevels {
  left: number;
  right: number;
}

const SILENT_LEVELS: InputLevels = { left: 0, right: 0 };
/** Per block of about 40 ms: a fall of roughly 35 dB a second. */
const PEAK_DECAY = 0.85;

/** Holds the audio input open while `isActive`. */
export function useAudioInput(isActive: boolean): InputStatus {
  const { inputMonitor } = useWorkflows();
  useEffect(
    () => (isActive ? inputMonitor.acquire() : undefined),
    [inputMonitor, isActive],
  );
  return useSyncExternalStore(inputMonitor.onStatus, inputMonitor.getStatus);
}

/** The open input's peak levels, for a `LevelMeter`. It renders on every block, so call it from a leaf component. */
export function useInputLevels(): InputLevels {
  const { inputMonitor } = useWorkflows();
  const [levels, setLevels] = useState(SILENT_LEVELS);
  useEffect(
    () =>
      inputMonitor.onBlock(block =>
        setLevels(({ left, right }) => ({
          left: Math.max(left * PEAK_DECAY, measureChannelPeak(block.left)),
          right: Math.max(right * PEAK_DECAY, measureChannelPeak(block.right)),
        })),
      ),
    [inputMonitor],
  );
  return levels;
}
