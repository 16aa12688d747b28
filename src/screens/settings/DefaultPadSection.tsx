import equal from 'fast-deep-equal';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { useSettings } from '../../hooks/useSettings';
import { BLANK_PAD } from '../../music/pads';
import type { Pad, PlayMode } from '../../music/project';
import { FACTORY_PAD_SETTINGS } from '../../music/samples/defaultPadSettings';
import { EnvelopeFields, SoundFields } from '../pads/fields/PadFields';
import { PLAY_MODE_LABELS } from '../pads/fields/padFieldText';
import { formatPadSettings } from './formatPadSettings';

/** The modes that every model supports. */
const COMMON_PLAY_MODES: readonly PlayMode[] = ['oneshot', 'key', 'legato'];
const PLAY_MODE_OPTIONS = COMMON_PLAY_MODES.map(value => ({
  value,
  label: PLAY_MODE_LABELS[value],
}));

export function DefaultPadSection(): ReactElement {
  const [{ defaultPadSettings }, changeSettings] = useSettings();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const values = { ...BLANK_PAD, ...defaultPadSettings };
  const closeSheet = (): void => setSheetOpen(false);
  const handleChange = (changes: Partial<Pad>): void =>
    changeSettings({
      defaultPadSettings: { ...defaultPadSettings, ...changes },
    });
  return (
    <>
      <Section title="New sounds">
        <RowGroup>
          <Row
            icon={SlidersHorizontal}
            title="Default pad settings"
            detail={formatPadSettings(defaultPadSettings)}
            onPress={() => setSheetOpen(true)}
          />
        </RowGroup>
      </Section>
      <Sheet
        visible={isSheetOpen}
        onClose={closeSheet}
        title="Default pad settings"
        subtitle="For new sounds without settings of their own"
        footer={
          <ButtonRow>
            <Button
              label="Reset"
              variant="secondary"
              disabled={equal(defaultPadSettings, FACTORY_PAD_SETTINGS)}
              onPress={() => handleChange(FACTORY_PAD_SETTINGS)}
            />
            <Button label="Done" variant="primary" onPress={closeSheet} />
          </ButtonRow>
        }
      >
        <SoundFields values={values} onChange={handleChange} />
        <EnvelopeFields values={values} onChange={handleChange} />
        <Section title="Play mode">
          <Segmented
            role="radio"
            label="Play mode"
            options={PLAY_MODE_OPTIONS}
            value={values.playMode}
            onChange={playMode => handleChange({ playMode })}
          />
        </Section>
      </Sheet>
    </>
  );
}
