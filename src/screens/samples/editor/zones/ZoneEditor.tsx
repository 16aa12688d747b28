import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { IconButton } from '../../../../components/IconButton';
import { Row } from '../../../../components/Row';
import { RowGroup } from '../../../../components/RowGroup';
import { Section } from '../../../../components/Section';
import { distributeZones, MAX_ZONES } from '../../../../music/sampleEdit/zones';
import { pitchName } from '../../../../music/scales';
import { SoundPicker } from '../../../sounds/SoundPicker';
import type { SampleEditor } from '../useSampleEditor';
import type { ZoneControls } from './useZones';
import { ZoneKeyEditor } from './ZoneKeyEditor';
import { formatKeyRange } from './zoneText';

interface Props {
  editor: SampleEditor;
  controls: ZoneControls;
  onSplit: () => void;
}

export function ZoneEditor({ editor, controls, onSplit }: Props): ReactElement {
  const { zones, selectedIndex, setZones } = controls;
  const [centerPitch, setCenterPitch] = useState(zones[selectedIndex].root);
  const [isPicking, setIsPicking] = useState(false);
  const canAdd = zones.length < MAX_ZONES && !controls.isBusy;

  function revealZone(index: number): void {
    controls.selectZone(index);
    setCenterPitch(zones[index].root);
  }

  return (
    <>
      <ZoneKeyEditor
        editor={editor}
        controls={controls}
        centerPitch={centerPitch}
        onScroll={setCenterPitch}
      />
      <Section
        title={`Zones · ${zones.length} of ${MAX_ZONES}`}
        action={{ label: 'Remove all', onPress: () => setZones([]) }}
      >
        <RowGroup>
          {zones.map((zone, index) => (
            <Row
              key={index}
              title={`Zone ${index + 1}`}
              figures={formatKeyRange(zone)}
              detail={`Root ${pitchName(zone.root)} · ${zone.name}`}
              selected={index === selectedIndex}
              onPress={() => revealZone(index)}
              actions={
                <IconButton
                  label={`Remove zone ${index + 1}`}
                  icon={X}
                  onPress={() =>
                    setZones(
                      distributeZones(zones.filter(other => other !== zone)),
                    )
                  }
                />
              }
            />
          ))}
        </RowGroup>
        <ButtonRow>
          <Button
            label="Add files"
            disabled={!canAdd}
            onPress={controls.addFiles}
          />
          <Button
            label="Add a sound"
            disabled={!canAdd}
            onPress={() => setIsPicking(true)}
          />
          <Button
            label="Split into sounds"
            disabled={!editor.result}
            onPress={onSplit}
          />
        </ButtonRow>
      </Section>
      {isPicking && (
        <SoundPicker
          title="Add a note"
          onPick={controls.addSound}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
