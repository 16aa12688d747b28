import type { Page } from '@playwright/test';
import type { FakeSampler } from '../../../dev/sampler/FakeSampler';
import { byGroup } from '../../../src/music/groups';
import { BLANK_PAD, PAD_NUMBERS } from '../../../src/music/pads';
import type { PatternEvent } from '../../../src/music/project';
import { LARGE_READ_PAGE_SIZE } from '../fakeUnit';
import { archiveOf, note, projectWith, scene } from '../projects/builders';
import { openAppAndConnect } from './actions';
import type { MidiBridge } from './MidiBridge';
import { getPoint, pressPointer } from './pointer';
import { openScene } from './sceneEditor';

export const KEYS_CHANNEL = 5;
const TICKS_PER_BAR = 384;

interface EditorOptions {
  tab: 'Notes' | 'Pitch' | 'Steps' | 'Fader';
  /** The events of pattern A01. */
  events: PatternEvent[];
  bars?: number;
}

/** Connects a sampler with one scene, in which pad A. has its own channel and B01 has one G4. */
export async function openEditorTab(
  page: Page,
  bridge: MidiBridge,
  { tab, events, bars = 1 }: EditorOptions,
) {
  const project = projectWith({
    pads: byGroup(group =>
      PAD_NUMBERS.map(pad => ({
        ...BLANK_PAD,
        slot: 1,
        playMode: 'key',
        midiChannel: group === 'A' && pad === 10 ? KEYS_CHANNEL : 0,
      })),
    ),
    patterns: {
      A01: { bars, events },
      B01: { bars: 1, events: [note({ pad: 1, pitch: 67 })] },
    },
    scenes: [scene()],
  });
  const sound = {
    name: 'keys',
    channels: 1,
    sampleRate: 46875,
    pcm: new Uint8Array(200),
  };
  const sampler = bridge.plugSampler({
    readPageSize: LARGE_READ_PAGE_SIZE,
    contents: { projects: { 1: archiveOf(project) }, sounds: { 1: sound } },
  });

  await openAppAndConnect(page);
  await openScene(page, 1);
  await page.getByRole('tab', { name: tab, exact: true }).click();
  return sampler;
}

export function getSurface(page: Page, namePrefix: string) {
  return page.getByRole('group', { name: new RegExp(`^${namePrefix}`) });
}

/** The point of `tick` on the row of a white key, while the roll shows exactly the first bar. */
export async function getRollPoint(page: Page, tick: number, keyName: string) {
  const { x } = await getPoint(
    getSurface(page, 'Piano roll'),
    tick / TICKS_PER_BAR,
  );
  const keyLabel = page.getByText(keyName, { exact: true }).first();
  const { y, height } = (await keyLabel.boundingBox())!;
  return { x, y: y + height / 2 };
}

export async function tapPoint(page: Page, point: { x: number; y: number }) {
  const pointer = await pressPointer(page, point);
  await pointer.release();
}

/** Pattern A01 as the sampler stores it: `[tick, pitch, length]` per note. */
export function getStoredNotes(sampler: FakeSampler) {
  return sampler
    .storedNotes(1, 'A', 1)
    .map(({ tick, pitch, length }) => [tick, pitch, length]);
}
