import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import type { Option } from '../../src/components/Option';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { Switch } from '../../src/components/Switch';
import { SPACE } from '../../src/theme';
import type { FakeSampler } from '../sampler/FakeSampler';
import type { CutWriteResult, Faults } from '../sampler/Faults';
import { Choice } from './Choice';
import type { SectionProps } from './SectionProps';

/** Even an empty project has this many pages. */
const FAULTY_PAGE_NUMBER = 8;

const SINGLE_FAULTS: Record<string, (sampler: FakeSampler) => void> = {
  'Cut the next write': ({ faults }) =>
    faults.cutAtRequest('writePage', FAULTY_PAGE_NUMBER),
  'Cut the next read': ({ faults }) =>
    faults.cutAtRequest('readPage', FAULTY_PAGE_NUMBER),
  'Refuse the next write': ({ faults }) => faults.refuse('openWrite'),
  'Refuse a page': ({ faults }) =>
    faults.refuse('writePage', FAULTY_PAGE_NUMBER),
  'Lose a reply': ({ faults }) => faults.dropReply(),
  'Stall for 5 s': ({ faults }) => faults.stillWorking(5),
  'Crash the firmware': sampler => sampler.failFirmware(),
};

const CUT_RESULT_OPTIONS: Option<CutWriteResult>[] = [
  { value: 'broken', label: 'Broken' },
  { value: 'emptied', label: 'Empty' },
  { value: 'partial', label: 'Partial' },
];

export function FaultsSection({
  rig,
  unit: { sampler },
}: SectionProps): ReactElement {
  const { faults } = sampler;
  const [armedLabels, setArmedLabels] = useState<string[]>([]);

  function armFault(label: string): void {
    SINGLE_FAULTS[label](sampler);
    setArmedLabels([...armedLabels, label]);
  }

  function updateFaults(changes: Partial<Faults>): void {
    Object.assign(faults, changes);
    rig.notifyChange();
  }

  function clearFaults(): void {
    faults.clear();
    setArmedLabels([]);
  }

  return (
    <>
      <Section title="Once">
        <View style={styles.chips}>
          {Object.keys(SINGLE_FAULTS).map(label => (
            <Chip
              key={label}
              label={label}
              selected={armedLabels.includes(label)}
              onPress={() => armFault(label)}
            />
          ))}
        </View>
      </Section>
      <Choice
        label="A cut write leaves the project"
        options={CUT_RESULT_OPTIONS}
        value={faults.cutWriteLeaves}
        onChange={cutWriteLeaves => updateFaults({ cutWriteLeaves })}
      />
      <RowGroup>
        <Switch
          label="Answer nothing"
          value={faults.silent}
          onChange={silent => updateFaults({ silent })}
        />
        <Switch
          label="Corrupt every write"
          value={faults.corruptWrites}
          onChange={corruptWrites => updateFaults({ corruptWrites })}
        />
        <Switch
          label="First sound is unreadable"
          value={faults.unreadableSlot !== null}
          onChange={isUnreadable =>
            updateFaults({
              unreadableSlot: isUnreadable
                ? (sampler.soundSlots()[0] ?? 1)
                : null,
            })
          }
        />
        <Switch
          label="Refuse inferred commands"
          value={faults.refuseInferred}
          onChange={refuseInferred => updateFaults({ refuseInferred })}
        />
      </RowGroup>
      <Button label="Clear faults" onPress={clearFaults} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
