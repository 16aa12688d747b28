import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useUnitClock } from '../../hooks/useUnitClock';
import { formatTempo } from '../../text/quantities';

export function ClockSection(): ReactElement {
  const { isReceiving, isPlaying, tempo } = useUnitClock();
  return (
    <Section title="Clock">
      <RowGroup>
        {isReceiving ? (
          <Row
            icon={Timer}
            title="Receiving clock"
            detail={
              isPlaying
                ? 'The unit is playing'
                : 'The playhead follows the unit'
            }
            trailing={
              tempo !== null && (
                <Text
                  variant="mono"
                  tone="soft"
                >{`${formatTempo(tempo)} BPM`}</Text>
              )
            }
          />
        ) : (
          <Row
            icon={TimerOff}
            iconTone="soft"
            title="No clock from the unit"
            detail="To follow it, press SHIFT + ERASE on the unit, type 102 and press ENTER."
          />
        )}
      </RowGroup>
    </Section>
  );
}
