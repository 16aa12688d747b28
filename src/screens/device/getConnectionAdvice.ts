import AppWindow from 'lucide-react-native/icons/app-window';
import Cable from 'lucide-react-native/icons/cable';
import Plug from 'lucide-react-native/icons/plug';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { IconShape } from '../../components/Icon';
import type { Failure } from '../../types/errors';

interface Advice {
  icon: IconShape;
  title: string;
  detail: string;
}

const CABLE_ADVICE: Advice = {
  icon: Cable,
  title: 'Use a USB-C data cable',
  detail: 'Some cables only charge. Plug straight in, without a hub.',
};
const POWER_ADVICE: Advice = {
  icon: Power,
  title: 'Switch the sampler on',
  detail: 'Wait until it has started, then press Connect.',
};
const ADAPTER_ADVICE: Advice = {
  icon: Plug,
  title: 'Older phone or tablet?',
  detail:
    'A Lightning port needs a certified USB camera adapter, and a micro-USB port an OTG adapter.',
};
const OTHER_APPS_ADVICE: Advice = {
  icon: AppWindow,
  title: 'Close other apps that use it',
  detail: 'A sampler can talk to only one app or browser tab at a time.',
};
const PERMISSION_ADVICE: Advice = {
  icon: ShieldCheck,
  title: 'Allow MIDI devices',
  detail:
    'Press the icon at the left of the address bar, and turn on MIDI device control.',
};

/** `failure` is null before the first attempt. */
export function getConnectionAdvice(failure: Failure | null): Advice[] {
  switch (failure?.code) {
    case 'midiUnsupported':
    case 'needsRestart':
    case 'storage':
      return [];
    case 'midiDenied':
      return [PERMISSION_ADVICE];
    case 'noAnswer':
      return [POWER_ADVICE, OTHER_APPS_ADVICE, CABLE_ADVICE, ADAPTER_ADVICE];
    default:
      return [CABLE_ADVICE, POWER_ADVICE, ADAPTER_ADVICE];
  }
}
