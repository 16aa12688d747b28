import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAppDispatch } from '../../../hooks/useStore';
import { moveSamples } from '../../../state/samples/library';
import { count } from '../../../text/quantities';
import type { Serial, Slot } from '../../../types/ids';
import { FirstSlotField } from '../FirstSlotField';

interface Props {
  serial: Serial;
  slots: readonly Slot[];
  onStart: () => void;
  onClose: () => void;
}

export function MoveSheet({
  serial,
  slots,
  onStart,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [firstSlot, setFirstSlot] = useState(Math.min(...slots));
  const title = `Move ${count(slots.length, 'sound')}`;

  function handleMove(): void {
    onClose();
    onStart();
    dispatch(moveSamples(serial, { slots, firstSlot }));
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={onClose} />
          <Button label={title} variant="primary" onPress={handleMove} />
        </ButtonRow>
      }
    >
      <FirstSlotField
        firstSlot={firstSlot}
        soundCount={slots.length}
        onChange={setFirstSlot}
      />
      <Text tone="soft">
        The pads of all nine projects follow, so your music sounds the same.
        Playback on the sampler stops.
      </Text>
    </Sheet>
  );
}
