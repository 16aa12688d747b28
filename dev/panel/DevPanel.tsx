import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { Notice } from '../../src/components/Notice';
import { RowGroup } from '../../src/components/RowGroup';
import { Segmented } from '../../src/components/Segmented';
import { Sheet } from '../../src/components/Sheet';
import { Switch } from '../../src/components/Switch';
import { useAppSelector } from '../../src/hooks/useStore';
import type { DevRig } from '../rig/DevRig';
import { ContentsSection } from './ContentsSection';
import { DevBar } from './DevBar';
import { FaultsSection } from './FaultsSection';
import { HardwareSection } from './HardwareSection';
import { PlaySection } from './PlaySection';

const SECTIONS = [
  { label: 'Unit', Component: HardwareSection },
  { label: 'Music', Component: PlaySection },
  { label: 'Faults', Component: FaultsSection },
  { label: 'Contents', Component: ContentsSection },
];
const SECTION_OPTIONS = SECTIONS.map(({ label }, index) => ({
  label,
  value: index,
}));

interface Props {
  rig: DevRig;
}

/** A bar below the app, which opens the controls of the fake sampler. */
export function DevPanel({ rig }: Props): ReactElement {
  useSyncExternalStore(rig.onChange, rig.getRevision);
  const [isOpen, setIsOpen] = useState(false);
  const [sectionIndex, setSectionIndex] = useState(0);
  const editedScene = useAppSelector(state => state.editor.scene);
  const { config } = rig;
  const unit = rig.units[0] ?? null;
  const { Component } = SECTIONS[sectionIndex];

  // Play then sounds the scene whose edits were just committed.
  useEffect(() => {
    unit?.speaker.select(editedScene);
  }, [unit, editedScene]);

  return (
    <>
      <DevBar rig={rig} unit={unit} onOpen={() => setIsOpen(true)} />
      {config && (
        <Sheet
          visible={isOpen}
          onClose={() => setIsOpen(false)}
          title="Dev panel"
          subtitle="Controls the fake sampler. It never ships."
        >
          {unit?.sampler.crashes.map((crash, index) => (
            <Notice
              key={index}
              tone="bad"
              title="The unit crashed"
              message={crash}
            />
          ))}
          {unit && (
            <>
              <Segmented
                role="tab"
                label="Dev panel"
                options={SECTION_OPTIONS}
                value={sectionIndex}
                onChange={setSectionIndex}
              />
              <Component rig={rig} config={config} unit={unit} />
            </>
          )}
          {sectionIndex === 0 && (
            <RowGroup>
              <Switch
                label="Use a real unit"
                detail="Commit then writes to your own sampler"
                value={config.usesRealMidi}
                onChange={usesRealMidi => rig.changeHardware({ usesRealMidi })}
              />
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}
