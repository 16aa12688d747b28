import { isJsonObject } from '../formats/jsonObject';
import { isSyncRecord } from '../formats/sync/changeFile';
import { isEdit, isPadId } from '../formats/sync/editValidators';
import {
  allowNull,
  allowUndefined,
  isBoolean,
  isContentId,
  isCount,
  isNumber,
  isString,
  matchAll,
  matchArray,
  matchInteger,
  matchObject,
  matchOneOf,
  type Validator,
} from '../formats/sync/validators';
import {
  isChordValue,
  isKept,
  isKitPads,
  isMidiPatternValue,
  isNoteTemplateValue,
} from '../formats/sync/valueValidators';
import {
  ARPEGGIO_MODES,
  ARPEGGIO_RATES,
  MAX_ARPEGGIO_OCTAVES,
} from '../music/arpeggio/arpeggio';
import { EXTENSIONS, TRIADS } from '../music/chords/chords';
import { KIT_KINDS } from '../music/kit';
import { PROJECT_COUNT } from '../music/limits';
import { JOURNAL_KINDS } from '../music/restore/journalWording';
import { KEY_NAMES, SCALES } from '../music/scales';
import { GROUPS, MODELS } from '../types/ids';

// A record that fails is hidden, so each of these must accept all that any release can have stored.

const isTime: Validator = value =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));
const isModel = matchOneOf(MODELS);
const isProjectNumber = matchInteger(1, PROJECT_COUNT);
const isKeyIndex = matchInteger(0, KEY_NAMES.length - 1);
const isHome = matchObject({ serial: isString, number: isProjectNumber });
const isFailure = matchObject({ code: isString, message: isString });
const hasUpdateTime = matchObject({ updatedAt: isTime });

/** Looser than for a synced sound, because it may be exactly what a unit reported. */
const isSoundInfo = matchObject({
  name: isString,
  channels: matchOneOf([1, 2]),
  sampleRate: isNumber,
  size: isCount,
  crc: isNumber,
  settings: matchObject({ regions: allowUndefined(matchArray(isJsonObject)) }),
});
const isStoredSound = matchObject({
  slot: isCount,
  info: isSoundInfo,
  content: isContentId,
});
const isStagedEdit = matchAll(isEdit, matchObject({ id: isString }));

export const isUnitRecord = matchObject({
  streamOpen: isBoolean,
  switched: allowNull(
    matchObject({ from: isProjectNumber, to: isProjectNumber }),
  ),
  spareProject: allowNull(isProjectNumber),
  holdsSongs: isBoolean,
  backupOffered: isBoolean,
  unfinishedUploads: allowUndefined(
    matchArray(
      matchObject({
        slot: isCount,
        info: isSoundInfo,
        staleSettings: isJsonObject,
        attemptCount: isCount,
      }),
    ),
  ),
});

const isPendingWrite = matchObject({
  intended: isContentId,
  replaced: isContentId,
  operation: allowUndefined(
    matchObject({ base: isContentId, reason: isString }),
  ),
  editIds: matchArray(isString),
  replacementEdits: allowUndefined(matchArray(isStagedEdit)),
  kept: isKept,
});

export const isProjectRecord = matchObject({
  home: allowNull(isHome),
  name: isString,
  model: allowNull(isModel),
  firmware: isString,
  content: isContentId,
  kept: isKept,
  sounds: matchArray(isStoredSound),
  pending: allowNull(isPendingWrite),
  notWritten: allowNull(isFailure),
  statesBeforeClearing: allowUndefined(
    matchArray(matchObject({ kept: isKept, edits: matchArray(isStagedEdit) })),
  ),
  updatedAt: isTime,
});

export const isStagedEditRecord = matchObject({
  project: isString,
  position: isCount,
  edit: isStagedEdit,
});

export const isEarlierVersion = matchObject({
  home: isHome,
  model: isModel,
  content: isContentId,
  kept: isKept,
  replacedBy: isString,
  createdAt: isTime,
});

export const isUnitSound = matchObject({
  slot: isCount,
  info: isSoundInfo,
  content: allowNull(isContentId),
});

export const isSoundIndexEntry = matchObject({ content: isContentId });

export const isSoundKeyRecord = matchObject({
  key: matchObject({
    key: isKeyIndex,
    mode: matchOneOf(['major', 'minor']),
    confidence: allowNull(isNumber),
  }),
});

export const isThumbnailRecord = matchObject({ levels: isString });

export const isBackupSummary = matchObject({
  kind: matchOneOf(['system', 'project']),
  source: matchOneOf(['device', 'import']),
  model: isModel,
  sku: allowNull(isString),
  baseSku: allowNull(isString),
  firmware: allowNull(isString),
  serial: allowNull(isString),
  name: isString,
  notes: isString,
  madeAt: allowNull(isTime),
  createdAt: isTime,
  updatedAt: isTime,
  sizeBytes: isCount,
  projectNumbers: matchArray(isCount),
  soundCount: isCount,
  pendingCount: isCount,
  failedCount: isCount,
});

export const isManifestRow = matchObject({
  manifest: isContentId,
  soundNames: isContentId,
});

const isCommitDetails = matchObject({
  projectId: isString,
  editIds: matchArray(isString),
  targetNumber: isProjectNumber,
  previousName: isString,
});

export const isRestoreRecord = matchObject({
  summary: matchObject({
    serial: isString,
    kind: allowUndefined(matchOneOf(JOURNAL_KINDS)),
    subject: isString,
    sourceTitle: isString,
    commit: allowUndefined(isCommitDetails),
    createdAt: isTime,
    direction: matchOneOf(['apply', 'revert']),
    status: matchOneOf(['unfinished', 'dismissed', 'finished']),
    failure: allowNull(isFailure),
    startedProjects: matchArray(isProjectNumber),
  }),
  journal: isContentId,
  referencedContents: matchArray(isContentId),
  metadataChecksums: allowUndefined(isJsonObject),
});

export const isPadOverrideRecord = matchObject({
  home: isHome,
  pad: isPadId,
  originalValues: isJsonObject,
  writtenValues: matchArray(isJsonObject),
});

export const isPadSetupRecord = matchObject({
  home: isHome,
  pad: isPadId,
  previousFields: isJsonObject,
  expectedFields: isJsonObject,
});

export const isPlaySettings = matchObject({
  triad: allowNull(matchOneOf(TRIADS)),
  extension: allowNull(matchOneOf(EXTENSIONS)),
  octave: isCount,
  zoneCount: isCount,
  isHoldEnabled: isBoolean,
  tonality: allowNull(
    matchObject({ key: isKeyIndex, scale: matchInteger(0, SCALES.length - 1) }),
  ),
  isArpeggioEnabled: isBoolean,
  arpeggio: matchObject({
    mode: matchOneOf(ARPEGGIO_MODES),
    rate: matchOneOf(ARPEGGIO_RATES),
    octaveCount: matchInteger(1, MAX_ARPEGGIO_OCTAVES),
  }),
  tempo: allowNull(isNumber),
  typingVelocity: isNumber,
  typingInversion: isNumber,
  pad: allowNull(isPadId),
});

const isWavFileInfo = matchObject({
  path: isString,
  size: isCount,
  frameCount: isNumber,
  sourcePeak: isNumber,
  waveform: matchArray(isNumber),
});

const isStem = matchObject({
  label: isString,
  soundName: isString,
  group: allowNull(matchOneOf(GROUPS)),
  pads: matchArray(isPadId),
  output: isString,
  origin: isString,
  file: allowNull(isWavFileInfo),
  warnings: matchArray(isString),
});

export const isBounceRecord = matchObject({
  name: isString,
  createdAt: isTime,
  home: allowNull(isHome),
  target: matchOneOf(['pads', 'groups', 'stereo']),
  bitDepth: isCount,
  passage: matchObject({ kind: isString, scene: allowUndefined(isCount) }),
  tempo: isNumber,
  bars: isNumber,
  frameCount: isNumber,
  stagedEditCount: isCount,
  gain: isNumber,
  score: isContentId,
  stems: matchArray(isStem),
});

export const isRecordingRecord = matchObject({
  sound: isStoredSound,
  createdAt: isTime,
});

export const isKitRecord = matchObject({
  kind: matchOneOf(KIT_KINDS),
  name: isString,
  model: isModel,
  pads: isKitPads,
  sounds: matchArray(isStoredSound),
  createdAt: isTime,
  updatedAt: isTime,
});

export const isMidiPatternRecord = matchAll(isMidiPatternValue, hasUpdateTime);
export const isNoteTemplateRecord = matchAll(
  isNoteTemplateValue,
  hasUpdateTime,
);
export const isChordPresetRecord = matchAll(isChordValue, hasUpdateTime);

export const isPreferenceCopyRecord = matchObject({
  intervals: allowUndefined(matchArray(isNumber)),
  updatedAt: isTime,
});

export const isSyncEntry = matchObject({
  heads: matchArray(isSyncRecord),
  base: allowNull(isSyncRecord),
  baseChecksum: allowNull(isContentId),
  baseContentIds: matchArray(isContentId),
  outbox: matchArray(isSyncRecord),
});

export const isCursorPage = matchObject({ checksums: matchArray(isString) });
