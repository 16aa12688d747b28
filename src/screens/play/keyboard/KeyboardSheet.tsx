import type { ReactElement } from 'react';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Tonality } from '../../../music/scales';
import { TonalityPicker, ZonePicker } from './KeyboardOptions';

interface Props {
  tonality: Tonality;
  onClose: () => void;
}

export function KeyboardSheet({ tonality, onClose }: Props): ReactElement {
  return (
    <Sheet visible title="Zones and scale" onClose={onClose}>
      <Section title="Zones">
        <ZonePicker />
        <Text variant="small" tone="soft">
          The bottom zone of a key plays the chord, and each zone above it the
          next inversion. Touch lower in a zone to play louder.
        </Text>
      </Section>
      <Section title="Scale">
        <TonalityPicker tonality={tonality} />
        <Text variant="small" tone="soft">
          A dot marks each key of the scale, and a bar marks its root.
        </Text>
      </Section>
    </Sheet>
  );
}
