import { formatSlot } from '../../../../music/backup';
import type { Destination } from '../../../../state/sampleEditor/SaveRequest';
import { count } from '../../../../text/quantities';

interface DestinationText {
  option: string;
  button: string;
}

export function getDestinationText(destination: Destination): DestinationText {
  switch (destination.kind) {
    case 'replace':
      return {
        option: 'Replace',
        button: `Replace ${formatSlot(destination.target.slot)} in place`,
      };
    case 'slots':
      return { option: 'New slot', button: 'Upload' };
    case 'pads':
      return {
        option: 'On the sampler',
        button: `Write ${count(destination.assignment.pads.length, 'pad')}`,
      };
    case 'kit':
      return { option: 'Kit', button: 'Save to kit' };
    case 'slicedKit':
      return { option: 'New kit', button: 'Save kit' };
    case 'files':
      return { option: 'File', button: 'Save WAV' };
  }
}
