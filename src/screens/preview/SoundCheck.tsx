import Piano from 'lucide-react-native/icons/piano';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Speaker from 'lucide-react-native/icons/speaker';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Switch } from '../../components/Switch';
import { usePreview } from '../../hooks/usePreview';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import { hasUsbAudio } from '../../music/models';
import type { UnitInfo } from '../../services/DeviceLink';
import { requestSamplerOutput, setPlayFromApp } from '../../state/preview';

interface Props {
  unit: UnitInfo;
}

/** Lists the unit's settings that no message can read or change. */
export function SoundCheck({ unit: { model, firmware } }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const playFromApp = useAppSelector(state => state.settings.playFromApp);
  const { audioOutput } = useWorkflows().services;
  const { device, routing } = usePreview().state;
  const supportsUsbAudio = model !== null && hasUsbAudio({ model, firmware });
  const needsDeviceAccess =
    supportsUsbAudio &&
    audioOutput.requestDeviceAccess !== null &&
    routing?.obstacle === null &&
    routing.appGroups.length > 0 &&
    device === 'system';
  return (
    <RowGroup>
      <Row
        icon={Piano}
        title="Switch KEYS off"
        detail="While KEYS is lit on the unit, every note plays the selected pad."
      />
      {supportsUsbAudio && (
        <Row
          icon={Usb}
          title="Switch USB audio on"
          detail="Press SHIFT + ERASE, type 511 and press ENTER. The unit then plays the parts that come from the app."
        />
      )}
      {needsDeviceAccess && (
        <Row
          icon={Speaker}
          title="Send the app’s parts to the unit"
          detail="Your browser asks for the microphone before it shows Padloft the unit’s output. Nothing is recorded."
          onPress={() => dispatch(requestSamplerOutput())}
        />
      )}
      <Switch
        icon={Smartphone}
        label="Play everything from the app"
        detail="Its effects are a likeness of the unit’s."
        value={playFromApp}
        onChange={value => dispatch(setPlayFromApp(value))}
      />
    </RowGroup>
  );
}
