import Check from 'lucide-react-native/icons/check';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import { requestSamplerOutput, setPlayFromApp } from '../../state/preview';

const OUTPUT_OPTIONS = [
  {
    playFromApp: false,
    detail: 'Previews use the unit’s own sound and effects where they can.',
  },
  {
    playFromApp: true,
    detail:
      'Padloft plays everything, through the output chosen in your system’s settings.',
  },
];

export function getOutputLabel(playFromApp: boolean): string {
  return playFromApp ? 'This device' : 'The unit, when it is connected';
}

export function AudioOutputSheet(
  props: Pick<SheetProps, 'visible' | 'onClose'>,
): ReactElement {
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector(state => state.settings.playFromApp);
  const { audioOutput } = useWorkflows().services;
  return (
    <Sheet title="Audio output" {...props}>
      <RowGroup>
        {OUTPUT_OPTIONS.map(({ playFromApp, detail }) => (
          <Row
            key={detail}
            role="radio"
            title={getOutputLabel(playFromApp)}
            detail={detail}
            checked={playFromApp === selectedValue}
            trailing={
              playFromApp === selectedValue ? (
                <Icon icon={Check} tone="accent" />
              ) : null
            }
            onPress={() => dispatch(setPlayFromApp(playFromApp))}
          />
        ))}
      </RowGroup>
      {audioOutput.requestDeviceAccess && !selectedValue && (
        <RowGroup>
          <Row
            icon={Usb}
            title="Allow the unit’s USB audio"
            detail="Your browser asks for the microphone before it shows Padloft the unit’s output. Nothing is recorded."
            onPress={() => dispatch(requestSamplerOutput())}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
