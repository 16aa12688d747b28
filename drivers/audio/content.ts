import { slotsUsed } from '../../src/music/pads';
import { removeUnplayedEvents } from '../../src/music/playedParts';
import type { SoundInfo } from '../../src/music/sound';
import type { Passage } from '../../src/music/timeline';
import type { RenderContent } from '../../src/services/AudioEngine';
import type { Slot } from '../../src/types/ids';

/** `RenderContent` without PCM, which is passed as shared arrays in the order of `sounds`. */
export interface PackedContent {
  /** Undefined if unchanged since the previous read. */
  project: RenderContent['project'] | undefined;
  pads: RenderContent['pads'];
  sounds: readonly { slot: Slot; info: SoundInfo }[];
}

export function mergeContent(
  content: RenderContent,
  changes: Partial<RenderContent>,
): RenderContent {
  return {
    project: changes.project ?? content.project,
    pads: changes.pads ?? content.pads,
    sounds: changes.sounds ?? content.sounds,
  };
}

export function packContent(
  content: RenderContent,
  sent: RenderContent | null,
  passage: Passage,
): { packed?: PackedContent; shared?: Uint8Array[] } {
  if (content === sent) {
    return {};
  }
  const used = slotsUsed(content.project).flatMap(slot => {
    const sound = content.sounds.get(slot);
    return sound ? [{ slot, sound }] : [];
  });
  const shared: Uint8Array[] = [];
  const sounds = used.map(({ slot, sound: { pcm, ...info } }) => {
    shared.push(pcm);
    return { slot, info };
  });
  // Every edit during Preview clones the project to the worker, so only what is played is sent.
  const project =
    content.project === sent?.project
      ? undefined
      : removeUnplayedEvents(content.project, passage);
  return { packed: { project, pads: content.pads, sounds }, shared };
}

export function unpackSounds(
  { sounds }: PackedContent,
  shared: readonly Uint8Array[],
): RenderContent['sounds'] {
  return new Map(
    sounds.map(({ slot, info }, index) => [
      slot,
      { ...info, pcm: shared[index] },
    ]),
  );
}
