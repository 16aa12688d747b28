import type { Bars, Ticks } from '../../types/units';
import { LAST_TICK } from '../limits';
import type { TimeSignature } from '../project';
import { TICKS_PER_STEP, ticksPerBar } from '../time';

/** A run of steps that is shown at once. Steps are zero-based indexes into the pattern. */
export interface StepPage {
  firstStep: number;
  stepCount: number;
  /** One-based, inclusive. */
  firstBar: Bars;
  lastBar: Bars;
  /** One-based index within a bar that spans several pages, otherwise null. */
  part: number | null;
}

const MAX_STEP_COUNT = Math.floor((LAST_TICK + 1) / TICKS_PER_STEP);
const MAX_PAGE_STEP_COUNT = 32;

/** The number of steps in `bars`, limited to those whose ticks a record can store. */
export function countSteps(bars: Bars, signature: TimeSignature): number {
  const length = bars * ticksPerBar(signature);
  return Math.min(Math.ceil(length / TICKS_PER_STEP), MAX_STEP_COUNT);
}

/** A tie rounds down, because full swing delays a note by exactly half a step. */
export function findNearestStep(tick: Ticks): number {
  return Math.floor((tick + TICKS_PER_STEP / 2 - 1) / TICKS_PER_STEP);
}

function splitPage(page: StepPage): StepPage[] {
  const partCount = Math.ceil(page.stepCount / MAX_PAGE_STEP_COUNT);
  const partLength = Math.ceil(page.stepCount / partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    ...page,
    firstStep: page.firstStep + index * partLength,
    stepCount: Math.min(partLength, page.stepCount - index * partLength),
    part: partCount > 1 ? index + 1 : null,
  }));
}

/** Divides a pattern into pages of as many whole bars as fit in `preferredStepCount`, and at least one. */
export function buildStepPages(
  bars: Bars,
  signature: TimeSignature,
  preferredStepCount: number,
): StepPage[] {
  const barsPerPage = Math.max(
    1,
    Math.floor(preferredStepCount / countSteps(1, signature)),
  );
  const pages: StepPage[] = [];
  for (let firstBar = 1; firstBar <= bars; firstBar += barsPerPage) {
    const lastBar = Math.min(bars, firstBar + barsPerPage - 1);
    const firstStep = countSteps(firstBar - 1, signature);
    const stepCount = countSteps(lastBar, signature) - firstStep;
    pages.push(
      ...splitPage({ firstStep, stepCount, firstBar, lastBar, part: null }),
    );
  }
  return pages;
}

export function containsStep(page: StepPage, step: number): boolean {
  return step >= page.firstStep && step < page.firstStep + page.stepCount;
}
