import equal from 'fast-deep-equal';
import { retryProjectWrite } from '../../../src/state/projects/committing';
import { selectUnfinishedRestore } from '../../../src/state/restore/selectors';
import { resumeRestore } from '../../../src/state/restore/thunks';
import { TestApp } from '../app/TestApp';
import type { StepKind } from './AppProcess';
import { FAULT_KINDS, type FaultKind } from './faultKinds';
import { InterruptibleApp } from './InterruptibleApp';
import {
  getUnitState,
  listRetainedDigests,
  listUnitDigests,
  omitEditBoundary,
  readObservedState,
} from './observedState';
import { isSuccessReported, runAction } from './runAction';
import { getDurableKey, getSessionKey } from './stateKeys';
import { startStudio } from './studio';
import type { WriteAction, WriteKind } from './WriteKind';

interface Cell {
  fault: FaultKind;
  stepIndex: number;
}

interface Recovery {
  name: string;
  reloads: boolean;
  /** Presses Undo on the notice of an unfinished change. */
  undoes: boolean;
}

const RECOVERIES: Recovery[] = [
  { name: 'Retry', reloads: false, undoes: false },
  { name: 'reload and Retry', reloads: true, undoes: false },
  { name: 'reload and Undo', reloads: true, undoes: true },
];

/** In a run of pages or appends, only the first, the middle and the last two differ in what a fault leaves. */
function listDistinctStepIndexes(steps: StepKind[]) {
  const indexes: number[] = [];
  for (let first = 0; first < steps.length;) {
    const isStreamed = /Page|fileChange/.test(steps[first]);
    let last = first;
    while (isStreamed && steps[last + 1] === steps[first]) {
      last += 1;
    }
    const runIndexes = Array.from(
      { length: last - first + 1 },
      (_, offset) => first + offset,
    );
    const middle = Math.floor((first + last) / 2);
    indexes.push(
      ...(runIndexes.length <= 6
        ? runIndexes
        : [first, middle, last - 1, last]),
    );
    first = last + 1;
  }
  return indexes;
}

async function runReference(template: InterruptibleApp, write: WriteKind) {
  const app = await template.startCopy();
  const action = await write.prepareAction(app);
  await app.settle();
  const initialState = await readObservedState(app);
  const initialDigests = [
    ...listUnitDigests(app.sampler),
    ...(await listRetainedDigests(app)),
  ];
  const steps: StepKind[] = [];
  const unsubscribe = app.process.steps.add(step => steps.push(step));
  const outcome = await runAction(app, action);
  unsubscribe();
  expect(outcome.ending).toBe('resolved');
  expect(outcome.toast ?? {}).not.toMatchObject({ tone: 'bad' });
  await app.settle();
  const finalDigests = [
    ...listUnitDigests(app.sampler),
    ...(await listRetainedDigests(app)),
  ];
  return {
    steps,
    outcome,
    initialState,
    finalState: await readObservedState(app),
    survivingDigests: initialDigests.filter(digest =>
      finalDigests.includes(digest),
    ),
  };
}

function canUndo({ storage }: TestApp) {
  return [...storage.database.stored]
    .filter(([key]) => key.startsWith('restores '))
    .map(([, row]) => JSON.parse(JSON.parse(row)[1].json).summary)
    .some(
      ({ status, direction }) =>
        status === 'unfinished' && direction === 'apply',
    );
}

/** Checks one kind of write under faults, against a reference run that had none. */
export class FaultSweep {
  private readonly recoveredStateKeys = new Set<string>();

  private constructor(
    private readonly write: WriteKind,
    private readonly template: InterruptibleApp,
    private readonly reference: Awaited<ReturnType<typeof runReference>>,
  ) {}

  static async create(write: WriteKind) {
    const template = await startStudio({ model: write.model });
    await write.setUp?.(template);
    await template.settle();
    return new FaultSweep(write, template, await runReference(template, write));
  }

  /** `index` counts the steps of `stepKind`, from the last one if it is negative. */
  findCell(faultName: string, stepKind: StepKind, index: number): Cell {
    const { steps } = this.reference;
    return {
      fault: FAULT_KINDS.find(({ name }) => name === faultName)!,
      stepIndex: [...steps.keys()]
        .filter(key => steps[key] === stepKind)
        .at(index)!,
    };
  }

  listCells(): Cell[] {
    const { steps } = this.reference;
    return listDistinctStepIndexes(steps).flatMap(stepIndex =>
      FAULT_KINDS.filter(fault => fault.appliesTo(steps[stepIndex])).map(
        fault => ({ fault, stepIndex }),
      ),
    );
  }

  /** Skips a recovery that has already been checked from an identical state. */
  async checkCell(cell: Cell) {
    const { fault, stepIndex } = cell;
    let recovery: Recovery | undefined;
    let remaining = RECOVERIES;
    try {
      while (remaining.length > 0) {
        const { app, action, outcome } = await this.runWithFault(cell);
        const isSuccess = isSuccessReported(outcome, this.reference.outcome);
        const getKey = ({ name, reloads }: Recovery) =>
          [
            name,
            isSuccess,
            reloads
              ? getDurableKey(app)
              : outcome.errorMessage + getSessionKey(app),
          ].join();
        [recovery, ...remaining] = remaining
          .filter(({ reloads }) => reloads || outcome.ending !== 'killed')
          .filter(({ undoes }) => !undoes || canUndo(app))
          .filter(candidate => !this.recoveredStateKeys.has(getKey(candidate)));
        if (recovery) {
          this.recoveredStateKeys.add(getKey(recovery));
          await this.checkRecovery(app, recovery, isSuccess ? null : action);
        }
      }
    } catch (error) {
      error.message = `${fault.name} at step ${stepIndex} (${this.reference.steps[stepIndex]}), then ${recovery?.name}:\n${error.message}`;
      throw error;
    }
  }

  private async runWithFault({ fault, stepIndex }: Cell) {
    const app = await this.template.startCopy();
    const action = await this.write.prepareAction(app);
    await app.settle();
    let stepCount = 0;
    let faultEnd: unknown;
    app.process.steps.add(() => {
      if (stepCount++ === stepIndex) {
        faultEnd = fault.inject(app);
      }
    });
    const outcome = await runAction(app, action);
    await app.clock.run(Promise.resolve(faultEnd));
    expect(stepCount).toBeGreaterThan(stepIndex);
    expect(app.sampler.crashes).toEqual([]);
    if (
      isSuccessReported(outcome, this.reference.outcome) &&
      !this.write.isTemporary
    ) {
      expectEqual(getUnitState(app.sampler), this.reference.finalState.unit);
      if (app.sampler.openProject !== 1) {
        expect(outcome.toast?.message).toContain('Open Project 1');
      }
    }
    return { app, action, outcome };
  }

  private async checkRecovery(
    app: InterruptibleApp,
    recovery: Recovery,
    failedAction: WriteAction | null,
  ) {
    if (recovery.reloads) {
      await app.reload();
    }
    await app.clearFaults();
    await this.expectNothingLost(app);
    if (recovery.reloads && !selectUnfinishedRestore(app.state)) {
      this.expectNoPartialSound(app);
    }

    if (failedAction) {
      await this.retryWrite(app, recovery, failedAction);
      await app.settle();
    }

    await this.expectRecovered(app, recovery);
    expect(app.services.host.wakeLocks).toBe(0);
    app.cable.unplug(app.sampler);
    await app.reload();
    await this.expectRecovered(app, recovery);
    await this.expectNothingLost(app);
    expect(app.context.records.damagedRows.countRows()).toBe(0);
    expect(app.sampler.crashes).toEqual([]);
  }

  private async retryWrite(
    app: InterruptibleApp,
    recovery: Recovery,
    failedAction: WriteAction,
  ) {
    const retry = recovery.reloads ? undefined : this.write.retry;
    const unfinished = selectUnfinishedRestore(app.state);
    const unwritten = app.context.drafts
      .views()
      .find(({ record }) => record.notWritten);
    if (retry === 'automatic') {
      return;
    }
    if (retry === 'button') {
      await runAction(app, failedAction);
    } else if (unfinished) {
      const direction = recovery.undoes ? 'revert' : unfinished.direction;
      await runAction(
        app,
        resumeRestore({ restoreId: unfinished.id, direction }),
      );
    } else if (unwritten) {
      await runAction(app, retryProjectWrite(unwritten.record.home!));
    } else if (
      !equal(await readObservedState(app), this.reference.finalState)
    ) {
      await runAction(app, await this.write.prepareAction(app));
    }
  }

  private async expectRecovered(app: TestApp, { undoes }: Recovery) {
    const { initialState, finalState } = this.reference;
    const state = await readObservedState(app);
    if (undoes) {
      expectEqual(omitEditBoundary(state), omitEditBoundary(initialState));
    } else {
      expectEqual(state, finalState);
    }
  }

  /** Each sound on the unit has its initial or its final audio and settings, before the user does anything. */
  private expectNoPartialSound({ sampler }: TestApp) {
    const { initialState, finalState } = this.reference;
    for (const [slot, sound] of Object.entries(getUnitState(sampler).sounds)) {
      if (!equal(sound, initialState.unit.sounds[slot])) {
        expectEqual(sound, finalState.unit.sounds[slot]);
      }
    }
  }

  /** Every project and sound that outlives the reference run is on the unit or in an intact file. */
  private async expectNothingLost(app: TestApp) {
    const retainedDigests = await listRetainedDigests(app);
    await Promise.all(retainedDigests.map(id => app.context.content.get(id)));
    const digests = [...listUnitDigests(app.sampler), ...retainedDigests];
    const lostDigests = this.reference.survivingDigests.filter(
      digest => !digests.includes(digest),
    );
    expect(lostDigests).toEqual([]);
  }
}

/** Jest's comparison is slow on large values, so it runs only to print a difference. */
function expectEqual(actual: unknown, expected: unknown) {
  if (!equal(actual, expected)) {
    expect(actual).toEqual(expected);
  }
}
