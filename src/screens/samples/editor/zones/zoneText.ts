import type { Zone } from '../../../../music/sampleEdit/zones';
import { pitchName } from '../../../../music/scales';

/** Such as "G3 to F4". */
export function formatKeyRange({ lowKey, highKey }: Zone): string {
  return lowKey === highKey
    ? pitchName(lowKey)
    : `${pitchName(lowKey)} to ${pitchName(highKey)}`;
}
