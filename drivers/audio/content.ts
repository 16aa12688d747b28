import { slotsUsed } from '../../src/music/pads';
import type { SoundInfo } from '../../src/music/sound';
import type { RenderContent } from '../../src/services/AudioEngine';
import type { Slot } from '../../src/types/ids';

/** Content on its way to the renderer. The sounds' PCM goes beside it, in the same order. */
export interface PackedContent {
  /** Left out when the renderer has it already. */
  project: RenderContent['project'] | undefined;
  pads: RenderContent['pads'];
  sounds: readonly { slot: Slot; info: SoundInfo }[];
}

export function withChanges(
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
  const project =
    content.project === sent?.project ? undefined : content.project;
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
