import { useState } from 'react';
import type { WaveformHandle } from '../../../../components/waveform/WaveformHandle';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useWorkflows } from '../../../../hooks/useWorkflows';
import { getCropRange } from '../../../../music/frameMap';
import { shiftRange, type FrameRange } from '../../../../music/frameRange';
import { readLoop } from '../../../../music/sampleEdit/regions';
import {
  distributeZones,
  requireZoneCount,
  type Zone,
} from '../../../../music/sampleEdit/zones';
import type { StoredSound } from '../../../../storage/SoundStore';
import type { Failure } from '../../../../types/errors';
import type { Job } from '../../../../workflows/jobs/Job';
import {
  addZones,
  listZoneCandidates,
  type ZoneCandidate,
} from '../../../../workflows/sampleEditor/addZones';
import {
  decodeFile,
  decodeStoredSound,
} from '../../../../workflows/sampleEditor/loadSource';
import { createRangeHandles } from '../rangeHandles';
import type { SampleEditor } from '../useSampleEditor';

const ZONES_JOB = 'addZones';

export interface ZoneControls {
  zones: readonly Zone[];
  /** -1 without zones. */
  selectedIndex: number;
  /** They crop the selected zone. */
  handles: WaveformHandle[];
  isBusy: boolean;
  failure: Failure | null;
  selectZone(index: number): void;
  /** The selection follows its zone to its index in `zones`. */
  setZones(zones: readonly Zone[]): void;
  convertSound(): void;
  addSlices(slices: readonly FrameRange[]): void;
  addFiles(): void;
  addSound(sound: StoredSound): void;
}

export function useZones({
  original,
  edit,
  plan,
  rootNote,
  applyChanges,
}: SampleEditor): ZoneControls {
  const context = useWorkflows();
  const { isBusy, failure, submit } = useSubmission();
  const [requestedIndex, selectZone] = useState(0);
  const { zones, clip } = edit;
  const selectedIndex = Math.min(requestedIndex, zones.length - 1);

  function setZones(next: readonly Zone[]): void {
    selectZone(
      Math.max(
        0,
        next.findIndex(zone => zone.clip === zones[selectedIndex]?.clip),
      ),
    );
    applyChanges({ zones: next });
  }

  function addCandidates(
    loadCandidates: (job: Job) => Promise<ZoneCandidate[]>,
  ): Promise<void> {
    return context.jobs.run(ZONES_JOB, 'Adding notes', async job => {
      const candidates = await loadCandidates(job.part(0, 0.5));
      setZones(await addZones(context, zones, candidates, job.part(0.5, 1)));
    });
  }

  async function addPickedFiles(): Promise<void> {
    const files = await context.services.documents.pick();
    if (files.length === 0) {
      return;
    }
    requireZoneCount(zones.length + files.length);
    await addCandidates(async job => {
      const candidates: ZoneCandidate[] = [];
      for (const [index, file] of files.entries()) {
        const part = job.part(
          index / files.length,
          (index + 1) / files.length,
          file.name,
        );
        candidates.push(
          ...listZoneCandidates(await decodeFile(context, file, part)),
        );
      }
      return candidates;
    });
  }

  function createSliceCandidate(
    slice: FrameRange,
    index: number,
  ): ZoneCandidate {
    const range = getCropRange(plan.parts[0].frameMap, slice);
    return {
      name: `Slice ${index + 1}`,
      clip: { ...clip, range },
      root: null,
      loop: null,
    };
  }

  function createHandles(): WaveformHandle[] {
    const selected = zones[selectedIndex];
    const { frameMap, outputRange } = plan.parts[selectedIndex];
    const bounds = {
      from: outputRange.from,
      to: outputRange.from + frameMap.bodyLength,
    };
    const cropZone = (selection: FrameRange): void => {
      const range = getCropRange(frameMap, shiftRange(selection, -bounds.from));
      applyChanges({
        zones: zones.map(zone =>
          zone === selected ? { ...zone, clip: { ...zone.clip, range } } : zone,
        ),
      });
    };
    return createRangeHandles({
      name: `Zone ${selectedIndex + 1}`,
      range: bounds,
      bounds,
      sampleRate: plan.format.sampleRate,
      onCommit: cropZone,
    });
  }

  return {
    zones,
    selectedIndex,
    handles: zones.length > 0 ? createHandles() : [],
    isBusy,
    failure,
    selectZone,
    setZones,
    convertSound: () =>
      setZones(
        distributeZones([
          {
            name: original.name,
            clip,
            root: rootNote,
            loop: readLoop(original.settings),
          },
        ]),
      ),
    addSlices: slices =>
      submit(() => addCandidates(async () => slices.map(createSliceCandidate))),
    addFiles: () => submit(addPickedFiles),
    addSound: sound =>
      submit(() =>
        addCandidates(async job =>
          listZoneCandidates(await decodeStoredSound(context, sound, job)),
        ),
      ),
  };
}
