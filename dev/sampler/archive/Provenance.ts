import { GROUPS } from '../../../src/types/ids';
import type { ProjectNumber } from '../../../src/types/ids';
import { sameBytes } from '../bytes';
import { outside } from './flaws';
import { isPadPath, isPatternPath, patternPath } from './layout';
import { isSupertone, readPad } from './padRecord';
import type { PadField } from './padRecord';
import { scenesInUse } from './sceneTable';
import { defaultSettings, tempoOf } from './settingsRecord';
import type { Archive } from './tar';

const PAD_RANGES: [PadField, number, number][] = [
  ['slot', 0, 1009],
  ['channel', 0, 16],
  ['volume', 0, 200],
  ['pitch', -12, 12],
  ['pan', -16, 16],
  ['timeMode', 0, 3],
  ['playMode', 0, 3],
  ['root', 0, 127],
  ['cents', -99, 99],
];

function oddPadValues({ files }: Archive): string[] {
  return [...files]
    .filter(([path]) => isPadPath(path))
    .map(([, record]) => readPad(record))
    .map(pad => (isSupertone(pad.slot) ? { ...pad, channel: 0 } : pad))
    .flatMap(pad =>
      PAD_RANGES.filter(([name, low, high]) =>
        outside(pad[name], low, high),
      ).map(([name]) => `a pad's ${name} of ${pad[name]} is out of range`),
    );
}

function missingPatterns(project: ProjectNumber, { files }: Archive): string[] {
  const table = files.get('scenes');
  return (table ? scenesInUse(table) : [])
    .flatMap(scene => GROUPS.map((group, at) => patternPath(group, scene[at])))
    .filter(path => !files.has(path))
    .map(path => `a scene of project ${project} names the missing ${path}`);
}

/** Describes `settings` by what no patch changes: its size and its unexplained bytes. */
function settingsOrigin(project: ProjectNumber, { files }: Archive): string[] {
  const settings = files.get('settings');
  if (!settings) {
    return [];
  }
  const fixed = settings.filter(
    (_, offset) => offset < 4 || (offset >= 8 && offset < 24) || offset >= 224,
  );
  const shape = `${settings.length} bytes: ${fixed.join(' ')}`;
  return [`the settings of project ${project} are invented (${shape})`];
}

function hasDefaultSettings({ files }: Archive): boolean {
  const settings = files.get('settings');
  return (
    settings?.length === 222 &&
    sameBytes(settings, defaultSettings(tempoOf(settings)))
  );
}

function isSequence(path: string): boolean {
  return isPatternPath(path) || ['scenes', 'settings', 'live'].includes(path);
}

function changesOnlySequences(held: Archive, sent: Archive): boolean {
  return [...sent.files, ...held.files].every(
    ([path, file]) =>
      isSequence(path) ||
      [held, sent].every(({ files }) => sameBytes(file, files.get(path))),
  );
}

/** Tells the oddities that units leave, which may stay, from those that a host makes up. */
export class Provenance {
  private readonly leftByUnits = new Set<string>();

  trust(project: ProjectNumber, archive: Archive): void {
    [
      ...oddPadValues(archive),
      ...missingPatterns(project, archive),
      ...settingsOrigin(project, archive),
    ].forEach(oddity => this.leftByUnits.add(oddity));
  }

  inventions(project: ProjectNumber, held: Archive, sent: Archive): string[] {
    const oddities = oddPadValues(sent);
    // With other pads or effects it may be a restore, whose past this unit cannot know.
    if (changesOnlySequences(held, sent)) {
      oddities.push(...missingPatterns(project, sent));
      if (!hasDefaultSettings(sent)) {
        oddities.push(...settingsOrigin(project, sent));
      }
    }
    return [...new Set(oddities)].filter(found => !this.leftByUnits.has(found));
  }
}
