import { openSound } from '../../formats/pcm/openSound';
import type { RecordingRecord } from '../../storage/RecordingStore';
import type { Context } from '../Context';
import type { CatalogSound, SoundCatalog } from '../sounds/soundCatalogs';
import { importWholeSound } from './importSound';
import type { AudioSource } from './openAudioFile';

export async function openRecording(
  { sounds }: Context,
  recording: RecordingRecord,
): Promise<AudioSource> {
  const sound = await sounds.get(recording.sound);
  return { ...openSound(sound), name: sound.name, close: async () => {} };
}

/** Loading an entry converts its recording to a sound that a unit with `firmware` accepts. */
export function createRecordingCatalog(
  context: Context,
  recordings: readonly RecordingRecord[],
  firmware: string,
): SoundCatalog {
  const createEntry = (recording: RecordingRecord): CatalogSound => ({
    id: recording.id,
    title: recording.sound.info.name,
    info: recording.sound.info,
    content: recording.sound.content,
    async load(options) {
      return importWholeSound(
        context,
        await openRecording(context, recording),
        firmware,
        options,
      );
    },
  });
  return {
    id: 'recordings',
    label: 'Your recordings',
    listSounds: async onSounds => onSounds(recordings.map(createEntry)),
  };
}
