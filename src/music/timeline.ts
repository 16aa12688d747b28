import type { Group, PatternId, SceneNumber } from '../types/ids';
import type { Bars, Ticks } from '../types/units';
import { scenesOf } from './blankProject';
import {
  eventsBetween,
  groupOfPattern,
  longestBars,
  patternAt,
  patternsOfScene,
  scenesUsing,
} from './patterns';
import type {
  Pattern,
  PatternEvent,
  Project,
  Scene,
  TimeSignature,
} from './project';
import { FOUR_FOUR, ticksPerBar } from './time';

/** A piece of a project to play, render or draw. */
export type Passage =
  | { kind: 'pattern'; pattern: PatternId; signature?: TimeSignature }
  | { kind: 'scene'; scene: SceneNumber }
  | { kind: 'song' };

/** What one group plays in a section. It repeats every `length` ticks to the section's end. */
export interface Part {
  group: Group;
  id: PatternId;
  pattern: Pattern;
  length: Ticks;
}

/** One song position, or the one scene or pattern. */
export interface Section {
  /** Null for a pattern played alone. */
  scene: SceneNumber | null;
  start: Ticks;
  length: Ticks;
  /** Bars before this section. */
  startBar: Bars;
  bars: Bars;
  signature: TimeSignature;
  parts: readonly Part[];
}

/** Where everything falls in time. Preview, renders and drawings all read this. */
export interface Timeline {
  sections: readonly Section[];
  length: Ticks;
  bars: Bars;
}

/** One pass through a pattern. The last in a section may be cut short. */
export interface Pass {
  part: Part;
  start: Ticks;
  length: Ticks;
  /** 0 for the first pass in its section. */
  repeat: number;
}

export interface PlacedEvent<Event extends PatternEvent = PatternEvent> {
  /** From the start of the timeline. */
  tick: Ticks;
  event: Event;
  pass: Pass;
}

export function sceneBars(project: Project, scene: Scene): Bars {
  return longestBars(project, patternsOfScene(scene));
}

/** The song's positions. A project without a song plays its first scene. */
export function songOf(project: Project): readonly SceneNumber[] {
  return project.song ?? [1];
}

interface SectionPlan {
  scene: SceneNumber | null;
  signature: TimeSignature;
  patterns: PatternId[];
}

function planSections(project: Project, passage: Passage): SectionPlan[] {
  const scenes = scenesOf(project);
  if (passage.kind === 'pattern') {
    const [firstUse] = scenesUsing(project, passage.pattern);
    const signature =
      passage.signature ?? scenes[firstUse - 1]?.signature ?? FOUR_FOUR;
    return [{ scene: null, signature, patterns: [passage.pattern] }];
  }
  const numbers = passage.kind === 'scene' ? [passage.scene] : songOf(project);
  return numbers
    .filter(number => number >= 1 && number <= scenes.length)
    .map(number => ({
      scene: number,
      signature: scenes[number - 1].signature,
      patterns: patternsOfScene(scenes[number - 1]),
    }));
}

/** Costs one step a position, however many notes there are. */
export function buildTimeline(project: Project, passage: Passage): Timeline {
  const sections: Section[] = [];
  let start = 0;
  let startBar = 0;
  for (const { scene, signature, patterns } of planSections(project, passage)) {
    const barLength = ticksPerBar(signature);
    const bars = longestBars(project, patterns);
    const parts = patterns.map((id): Part => {
      const pattern = patternAt(project, id);
      return {
        group: groupOfPattern(id),
        id,
        pattern,
        length: pattern.bars * barLength,
      };
    });
    const length = bars * barLength;
    sections.push({ scene, start, length, startBar, bars, signature, parts });
    start += length;
    startBar += bars;
  }
  return { sections, length: start, bars: startBar };
}

/** The section that plays at `tick`. Undefined past the end. */
export function findSection(
  { sections }: Timeline,
  tick: Ticks,
): Section | undefined {
  return sections.find(({ start, length }) => tick < start + length);
}

/** The passes that overlap `from` up to `to`, section by section and then group by group. */
export function passesBetween(
  timeline: Timeline,
  from: Ticks,
  to: Ticks,
): Pass[] {
  const passes: Pass[] = [];
  for (const section of timeline.sections) {
    const sectionEnd = section.start + section.length;
    if (sectionEnd <= from || section.start >= to) {
      continue;
    }
    for (const part of section.parts.filter(({ length }) => length > 0)) {
      let repeat = Math.max(
        0,
        Math.floor((from - section.start) / part.length),
      );
      let start = section.start + repeat * part.length;
      while (start < Math.min(to, sectionEnd)) {
        passes.push({
          part,
          start,
          repeat,
          length: Math.min(part.length, sectionEnd - start),
        });
        repeat += 1;
        start += part.length;
      }
    }
  }
  return passes;
}

/** Every event that begins from `from` up to, but without, `to`, in tick order. */
export function placeEvents(
  timeline: Timeline,
  from: Ticks = 0,
  to: Ticks = timeline.length,
): PlacedEvent[] {
  const placed: PlacedEvent[] = [];
  for (const pass of passesBetween(timeline, from, to)) {
    const end = Math.min(pass.length, to - pass.start);
    for (const event of eventsBetween(
      pass.part.pattern.events,
      from - pass.start,
      end,
    )) {
      placed.push({ tick: pass.start + event.tick, event, pass });
    }
  }
  return placed.sort((a, b) => a.tick - b.tick);
}
