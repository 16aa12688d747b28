import type { ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setPlayFromApp } from '../../state/preview';
import { RadioRow } from './RadioRow';
import { SpeakerSection } from './SpeakerSection';
import type { SpeakerList } from './useSpeakers';

interface Props extends Pick<SheetProps, 'visible' | 'onClose'> {
  speakerList: SpeakerList;
}

const OUTPUT_OPTIONS = [
  {
    playFromApp: false,
    detail: 'Previews use the unit’s own sound and effects where they can.',
  },
  { playFromApp: true, detail: 'Padloft plays everything itself.' },
];

export function getOutputLabel(playFromApp: boolean): string {
  return playFromApp ? 'This device' : 'The unit, when it is connected';
}

export function AudioOutputSheet({
  speakerList,
  ...props
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector(state => state.settings.playFromApp);
  return (
    <Sheet title="Audio output" {...props}>
      <RowGroup>
        {OUTPUT_OPTIONS.map(({ playFromApp, detail }) => (
          <RadioRow
            key={detail}
            title={getOutputLabel(playFromApp)}
            detail={detail}
            checked={playFromApp === selectedValue}
            onPress={() => dispatch(setPlayFromApp(playFromApp))}
          />
        ))}
      </RowGroup>
      <SpeakerSection {...speakerList} />
    </Sheet>
  );
}
