import { firmwareAtLeast, type Target } from '../../music/models';
import { BLANK_PAD, isSupertone } from '../../music/pads';
import type { Pad } from '../../music/project';
import { convertLoopToOneShot } from '../../music/soundPad';

/** Something that a pad can do on some units only. */
interface PadFeature {
  name: string;
  /** Completes "needs …". */
  needs: string;
  isOn: (target: Target) => boolean;
  isUsedBy: (pad: Pad) => boolean;
  remove: (pad: Pad) => Pad;
  /** Completes "pad A7 will …" once the feature is removed. */
  outcome: string;
}

const PAD_FEATURES: readonly PadFeature[] = [
  {
    name: 'Supertone',
    needs: 'an EP-40',
    isOn: ({ model }) => model === 'ep40',
    isUsedBy: isSupertone,
    remove: () => BLANK_PAD,
    outcome: 'be empty',
  },
  {
    name: 'Loop mode',
    needs: 'an EP-40',
    isOn: ({ model }) => model === 'ep40',
    isUsedBy: pad => pad.playMode === 'loop',
    remove: convertLoopToOneShot,
    outcome: 'play once',
  },
  {
    name: 'Reverse',
    needs: 'OS 2.5 or later',
    isOn: ({ firmware }) => firmwareAtLeast(firmware, 2, 5),
    isUsedBy: pad => pad.timeMode === 'reverse',
    remove: pad => ({ ...pad, timeMode: 'off' }),
    outcome: 'play forwards',
  },
];

export function padFeaturesMissingFrom(target: Target): PadFeature[] {
  return PAD_FEATURES.filter(feature => !feature.isOn(target));
}
