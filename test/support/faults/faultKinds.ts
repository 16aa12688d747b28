import type { CutWriteResult } from '../../../dev/sampler/Faults';
import type { StepKind } from './AppProcess';
import { InterruptibleApp } from './InterruptibleApp';

export interface FaultKind {
  name: string;
  appliesTo(step: StepKind): boolean;
  /** Called just before the step. A returned promise settles when the fault is over. */
  inject(app: InterruptibleApp): void | Promise<void>;
}

const STORAGE_STEPS: StepKind[] = ['databaseSave', 'fileChange'];
/** These change nothing on the unit, so a cut reply equals a cut request. */
const QUERIES: StepKind[] = ['start', 'list', 'getMetadata'];

const isStorageStep = (step: StepKind) => STORAGE_STEPS.includes(step);
const isRequest = (step: StepKind) => !isStorageStep(step);

function createCutWriteFault(result: CutWriteResult): FaultKind {
  return {
    name: `cable cut that leaves the project ${result}`,
    appliesTo: step => step === 'writePage',
    inject({ cable, sampler }) {
      sampler.faults.cutWriteLeaves = result;
      cable.unplug(sampler);
    },
  };
}

export const FAULT_KINDS: FaultKind[] = [
  {
    name: 'cable cut before the request',
    appliesTo: isRequest,
    inject: ({ cable, sampler }) => cable.unplug(sampler),
  },
  {
    name: 'cable cut before the reply',
    appliesTo: step => isRequest(step) && !QUERIES.includes(step),
    inject: ({ sampler }) => sampler.faults.cutAtRequest('any', 1),
  },
  createCutWriteFault('emptied'),
  createCutWriteFault('partial'),
  {
    name: 'dropped reply',
    appliesTo: isRequest,
    inject: ({ sampler }) => sampler.faults.dropReply(),
  },
  {
    name: 'refusal',
    appliesTo: isRequest,
    inject: ({ sampler }) => sampler.faults.refuse(),
  },
  {
    name: 'firmware crash',
    appliesTo: isRequest,
    inject: ({ sampler }) => sampler.failFirmware(),
  },
  {
    name: 'full disk',
    appliesTo: isStorageStep,
    inject: ({ storage }) => storage.setDiskFull(true),
  },
  {
    name: 'full disk for one step',
    appliesTo: isStorageStep,
    inject({ process, storage }) {
      storage.setDiskFull(true);
      const unsubscribe = process.steps.add(() => {
        unsubscribe();
        storage.setDiskFull(false);
      });
    },
  },
  {
    name: 'suspension',
    appliesTo: () => true,
    inject: app => app.suspendTemporarily(),
  },
  {
    name: 'killed app',
    appliesTo: () => true,
    inject: ({ process }) => process.kill(),
  },
];
