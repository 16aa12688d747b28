import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Switch } from '../../../components/Switch';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { PadReadiness } from '../../../music/chords/padReadiness';
import { usesKeysChanged } from '../../../state/play/slice';

interface Check {
  title: string;
  detail: string;
}

const PASSED_ICON = { icon: CircleCheck, iconTone: 'good' } as const;
const FAILED_ICON = { icon: TriangleAlert, iconTone: 'warning' } as const;

function describeMode({ isKeyMode }: PadReadiness): Check {
  return isKeyMode
    ? { title: 'Key mode', detail: 'The pad plays whole chords.' }
    : { title: 'Not in key mode', detail: 'A chord would play only one note.' };
}

function describeRoute({ route, channel }: PadReadiness): Check {
  switch (route) {
    case 'ownChannel':
      return {
        title: `Its own MIDI channel: ${channel}`,
        detail: 'The keys play only this pad.',
      };
    case 'keys':
      return {
        title: 'Played through KEYS',
        detail: 'Select this pad on the unit and light KEYS.',
      };
    case 'shared':
      return {
        title: `Shares MIDI channel ${channel}`,
        detail: 'Other pads would play along.',
      };
    case 'noteMap':
      return {
        title: 'No MIDI channel of its own',
        detail: 'A chord would hit several other pads.',
      };
  }
}

export function ReadinessList({
  readiness,
}: {
  readiness: PadReadiness;
}): ReactElement {
  const dispatch = useAppDispatch();
  const usesKeys = useAppSelector(state => state.play.usesKeys);
  return (
    <RowGroup>
      <Row
        {...(readiness.isKeyMode ? PASSED_ICON : FAILED_ICON)}
        {...describeMode(readiness)}
      />
      <Row
        {...(readiness.isRouted ? PASSED_ICON : FAILED_ICON)}
        {...describeRoute(readiness)}
      />
      <Switch
        label="I use KEYS on the unit instead"
        value={usesKeys}
        onChange={value => dispatch(usesKeysChanged(value))}
      />
    </RowGroup>
  );
}
