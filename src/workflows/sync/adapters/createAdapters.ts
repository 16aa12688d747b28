import type { JsonObject } from '../../../formats/jsonObject';
import { readMidiFile } from '../../../formats/midi/readMidiFile';
import { getOriginalId, PROJECT_KIND } from '../../../formats/sync/SyncRecord';
import {
  isChordValue,
  isKitValue,
  isMidiPatternValue,
  isNoteTemplateValue,
} from '../../../formats/sync/valueValidators';
import { isChordButton } from '../../../music/chords/chords';
import type { KitRecord } from '../../../storage/KitStore';
import type { MidiPatternRecord } from '../../../storage/MidiPatternStore';
import type { CoreContext } from '../../CoreContext';
import { createCollectionAdapter } from './collectionAdapter';
import { canDecode, hasMatchingAudio } from './contentChecks';
import { ProjectAdapter } from './ProjectAdapter';
import { createSettingAdapter, isSettingValue } from './settingAdapter';
import type { SyncAdapter } from './SyncAdapter';

const PREFERENCE_COPY_KIND = 'preferenceCopy';

function isChordPreset(json: JsonObject, id: string): boolean {
  return isChordButton(id) && isChordValue(json);
}

function isPreferenceCopy(json: JsonObject, id: string): boolean {
  const originalId = getOriginalId(id);
  return isChordPreset(json, originalId) || isSettingValue(json, originalId);
}

function createKitAdapter({ kits, content }: CoreContext): SyncAdapter {
  return {
    ...createCollectionAdapter(kits, isKitValue),
    listContentIds: (kit: KitRecord) => kit.sounds.map(sound => sound.content),
    hasValidContents: (kit: KitRecord) => hasMatchingAudio(content, kit.sounds),
  };
}

function createMidiPatternAdapter({
  midiPatterns,
  content,
  services,
}: CoreContext): SyncAdapter {
  return {
    ...createCollectionAdapter(midiPatterns, isMidiPatternValue),
    listContentIds: (pattern: MidiPatternRecord) => [pattern.content],
    async hasValidContents(pattern: MidiPatternRecord) {
      const bytes = await content.get(pattern.content);
      return canDecode(() =>
        services.backupCodec.runSteps(readMidiFile(bytes)),
      );
    },
  };
}

/** All that is synced, by `SyncRecord.kind`. */
export function createAdapters(
  context: CoreContext,
): ReadonlyMap<string, SyncAdapter> {
  const { chordPresets, noteTemplates, preferenceCopies, settings } = context;
  const copyKind = PREFERENCE_COPY_KIND;
  const adapters: Record<string, SyncAdapter> = {
    [PROJECT_KIND]: new ProjectAdapter(context),
    kit: createKitAdapter(context),
    midiPattern: createMidiPatternAdapter(context),
    noteTemplate: createCollectionAdapter(noteTemplates, isNoteTemplateValue),
    chord: {
      ...createCollectionAdapter(chordPresets, isChordPreset),
      copyKind,
    },
    setting: { ...createSettingAdapter(settings), copyKind },
    [copyKind]: createCollectionAdapter(preferenceCopies, isPreferenceCopy),
  };
  return new Map(Object.entries(adapters));
}
