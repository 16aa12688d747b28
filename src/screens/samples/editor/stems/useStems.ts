import { useState } from 'react';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useWorkflows } from '../../../../hooks/useWorkflows';
import {
  STEM_NAMES,
  type StemName,
} from '../../../../music/processing/analysis';
import { createClip } from '../../../../music/sampleEdit/clip';
import type { ReadableFile } from '../../../../services/FileStore';
import type { Failure } from '../../../../types/errors';
import { toggleItem } from '../../../../types/toggleItem';
import {
  extractStems,
  mixStems,
  type Extraction,
  type Stem,
} from '../../../../workflows/sampleEditor/stems';
import type { SampleEditor } from '../useSampleEditor';

const STEMS_JOB = 'extractStems';

export interface StemControls {
  /** Null until stems are extracted that cover the current crop. */
  extraction: Extraction | null;
  selectedStems: Stem[];
  isBusy: boolean;
  /** True during an extraction, and until its result is saved. */
  isUnsaved: boolean;
  failure: Failure | null;
  extract(): void;
  /** Asks for an ONNX file first. Null where no model can run. */
  extractWithModel: (() => void) | null;
  toggleStem(name: StemName): void;
  /** Makes the mix of `selectedStems` the sound that is edited. */
  keepSelected(): void;
  restoreFullMix(): void;
  markSaved(): void;
}

export function useStems({
  original,
  edit,
  applyChanges,
}: SampleEditor): StemControls {
  const context = useWorkflows();
  const { isBusy, failure, submit } = useSubmission();
  const [latest, setLatest] = useState<Extraction | null>(null);
  const [savedExtraction, setSavedExtraction] = useState<Extraction | null>(
    null,
  );
  const [selectedNames, setSelectedNames] =
    useState<readonly StemName[]>(STEM_NAMES);
  const { range } = edit.clip;
  const extraction =
    latest && latest.range.from <= range.from && latest.range.to >= range.to
      ? latest
      : null;
  const selectedStems =
    extraction?.stems.filter(stem => selectedNames.includes(stem.name)) ?? [];

  async function runExtraction(model: ReadableFile | null): Promise<void> {
    setLatest(
      await context.jobs.run(STEMS_JOB, 'Extracting stems', job =>
        extractStems(context, original.audio, range, model, job),
      ),
    );
    // Releases the audio of the previous stems.
    setSavedExtraction(null);
  }

  async function pickModelAndExtract(): Promise<void> {
    const [model] = await context.services.documents.pick();
    if (model) {
      await runExtraction(model);
    }
  }

  return {
    extraction,
    selectedStems,
    isBusy,
    isUnsaved:
      isBusy || (extraction !== null && extraction !== savedExtraction),
    failure,
    extract: () => submit(() => runExtraction(null)),
    extractWithModel: context.services.stemModelRunner
      ? () => submit(pickModelAndExtract)
      : null,
    toggleStem: name => setSelectedNames(toggleItem(selectedNames, name)),
    keepSelected: () =>
      submit(async () => {
        const audio = await context.services.backupCodec.runSteps(
          mixStems(selectedStems),
          {},
        );
        applyChanges({
          clip: { ...createClip(audio, extraction?.range.from), range },
          stemNames: selectedStems.map(stem => stem.name),
        });
      }),
    restoreFullMix: () =>
      applyChanges({
        clip: { ...createClip(original.audio), range },
        stemNames: [],
      }),
    markSaved: () => setSavedExtraction(latest),
  };
}
