import { useIsPreviewActive } from '../../../hooks/usePreview';
import { useUnitClock } from '../../../hooks/useUnitClock';
import { formatTempo } from '../../../text/quantities';

interface ClockSource {
  name: 'Preview' | 'unit clock' | 'app tempo';
  description: string;
}

/** What the arpeggiator follows now, in the user's words. */
export function useClockSource(): ClockSource {
  const { tempo } = useUnitClock();
  const isPreviewActive = useIsPreviewActive();
  if (isPreviewActive) {
    return {
      name: 'Preview',
      description: 'In time with the scene that Padloft is playing.',
    };
  }
  if (tempo !== null) {
    return {
      name: 'unit clock',
      description: `Following the unit at ${formatTempo(tempo)} BPM, in step with its PLAY button.`,
    };
  }
  return {
    name: 'app tempo',
    description:
      'To follow the unit, press SHIFT + ERASE on it, type 102 and press ENTER.',
  };
}
