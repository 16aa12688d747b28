import { describePadLoss } from '../../music/backup';
import { ALL_PADS, padAt, padName } from '../../music/pads';
import type { Pad, Pattern, Project } from '../../music/project';
import { count } from '../../text/quantities';
import type { PadId, PatternId } from '../../types/ids';
import { sameBytes } from '../bytes';
import {
  readArchive,
  writeArchive,
  type FileChanges,
  type Files,
} from './archive';
import type { WriteTarget } from './encodeProject';
import { padFeaturesMissingFrom } from './features';
import { EFFECT, PHASER } from './members/effects';
import { longestForm, writeFields } from './members/fields';
import {
  EFFECTS,
  LIVE,
  padMember,
  patternMember,
  SCENES,
} from './members/names';
import { patchPad } from './members/pad';
import { PAD_FIELDS, PAD_LAYOUT, PAD_SIZES } from './members/padLayout';
import { shortenScenes } from './members/patchScenes';
import { blankHeader, encodePattern } from './members/pattern';
import { openProject, type ProjectFile } from './projectFile';

interface ConvertedProject {
  file: ProjectFile;
  /** A sentence for each thing that could not come along. */
  losses: string[];
}

interface Conversion {
  project: Project;
  files: Files;
  target: WriteTarget;
  changes: FileChanges;
  losses: string[];
}

interface StoredPad {
  id: PadId;
  pad: Pad;
  stored: Uint8Array;
}

function convertPatterns({
  project,
  files,
  target,
  changes,
}: Conversion): void {
  const patterns = Object.entries(project.patterns) as [PatternId, Pattern][];
  for (const [id, pattern] of patterns) {
    const name = patternMember(id);
    const stored = files.get(name);
    if (stored?.[0] !== blankHeader(target.model)[0]) {
      changes.set(name, encodePattern(stored, pattern, id, target.model));
    }
  }
}

function playablePads({
  project,
  files,
  target,
  losses,
}: Conversion): StoredPad[] {
  const pads = ALL_PADS.flatMap(id => {
    const stored = files.get(padMember(id));
    return stored ? [{ id, stored, pad: padAt(project, id) }] : [];
  });
  for (const feature of padFeaturesMissingFrom(target)) {
    const affected = pads.filter(({ pad }) => feature.isUsedBy(pad));
    for (const each of affected) {
      each.pad = feature.remove(each.pad);
    }
    if (affected.length > 0) {
      losses.push(
        describePadLoss({ feature, pads: affected.map(({ id }) => id) }),
      );
    }
  }
  return pads;
}

function convertPads(conversion: Conversion): void {
  const pads = playablePads(conversion);
  const isWide = (stored: Uint8Array): boolean =>
    stored.length >= PAD_SIZES.ep40;
  const toEp40 = conversion.target.model === 'ep40';
  // An EP-40's own project keeps whatever mix of sizes it has.
  const fromEp40 = pads.some(({ stored }) => isWide(stored));
  for (const { id, pad, stored } of pads) {
    let record = patchPad(stored, pad, id);
    if (toEp40 && !fromEp40) {
      record = longestForm(record, PAD_LAYOUT);
    } else if (!toEp40 && isWide(record)) {
      record = record.subarray(0, PAD_SIZES.usual);
    }
    if (!toEp40) {
      // `patchPad` keeps an out-of-range slot, which another model could take for a Supertone engine.
      writeFields(record, [[PAD_FIELDS.slot, pad.slot]], `Pad ${padName(id)}`);
    }
    conversion.changes.set(padMember(id), record);
  }
}

function dropEp40Features({
  project,
  files,
  changes,
  losses,
}: Conversion): void {
  if (project.hasLiveLoops) {
    changes.set(LIVE, null);
    losses.push('Loops will not start by themselves, which needs an EP-40.');
  }
  const stored = files.get(EFFECTS);
  // An effect that is out of range is decoded as none, but must not be sent either.
  if (stored && stored[EFFECT.offset] >= PHASER) {
    const effects = new Uint8Array(stored);
    effects[EFFECT.offset] = 0;
    changes.set(EFFECTS, effects);
  }
  if (project.effects?.effect === PHASER) {
    losses.push('The phaser needs an EP-40, so the effect will be off.');
  }
}

function dropSong({ project, files, changes, losses }: Conversion): void {
  const stored = files.get(SCENES);
  const { song } = project;
  if (!stored || !song) {
    return;
  }
  changes.set(SCENES, shortenScenes(stored));
  // Every project with room for a song has scene 1 there until someone arranges it.
  if (song.length > 1 || song[0] !== 1) {
    losses.push(
      `This sampler has no songs, so the song of ${count(song.length, 'position')} will be left out. Its scenes are kept.`,
    );
  }
}

/** Puts a project into the form that another model, or older firmware, takes. */
export function convertProject(
  file: ProjectFile,
  target: WriteTarget,
): ConvertedProject {
  const archive = readArchive(file.bytes);
  const conversion: Conversion = {
    project: file.project,
    files: archive.files,
    target,
    changes: new Map(),
    losses: [],
  };
  convertPatterns(conversion);
  convertPads(conversion);
  if (target.model !== 'ep40') {
    dropEp40Features(conversion);
  }
  if (!target.hasSongs) {
    dropSong(conversion);
  }
  const bytes = writeArchive(archive, conversion.changes);
  return {
    file: sameBytes(bytes, file.bytes) ? file : openProject(bytes),
    losses: conversion.losses,
  };
}
